import { createTapFilter } from '@unocho/core/touch';
import { useId } from 'react';

const isMeant = createTapFilter();

/**
 * Gives a control `isMeant({ x, y, atMs })`, which is false for a stray tap.
 * A key or a screen reader gives no place, and is always meant.
 */
export const useIsMeant = (purpose) => {
  const control = useId();
  return (tap) => tap.x === undefined || isMeant({ ...tap, control, purpose });
};
