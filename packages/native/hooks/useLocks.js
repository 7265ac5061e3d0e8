import { isLocked } from '@unocho/core/premium';
import { useEntitlements } from '../stores/entitlements';

/** Gives `isLocked(item)` for a song, a lesson or a guide. */
export const useLocks = () => {
  const { entitlements } = useEntitlements();
  return (item) => isLocked(item, entitlements);
};
