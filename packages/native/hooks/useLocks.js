import { isLocked } from '@unocho/core/premium';
import { useCallback } from 'react';
import { useEntitlements } from '../stores/entitlements';

/** Gives `isLocked(item)` for a song, a lesson or a guide. */
export const useLocks = () => {
  const { entitlements } = useEntitlements();
  return useCallback((item) => isLocked(item, entitlements), [entitlements]);
};
