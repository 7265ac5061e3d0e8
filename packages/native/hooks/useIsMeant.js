import { createTapFilter } from '@unocho/core/touch';
import { useId } from 'react';
import { useSteadyHandler } from './useSteadyHandler';

const isMeant = createTapFilter();

/**
 * Gives a control `isMeant({ x, y, atMs })`, which is false for a stray tap.
 * A key or a screen reader gives no place, and is always meant.
 */
export const useIsMeant = (purpose) => {
  const control = useId();
  return (tap) => tap.x === undefined || isMeant({ ...tap, control, purpose });
};

/** A handler `(touch, value)` for a tap gesture: it calls `onTap(value)` if meant. */
export const useMeantTap = (onTap) => {
  const isMeantHere = useIsMeant();
  return useSteadyHandler(({ absoluteX: x, absoluteY: y }, value) => {
    if (onTap && isMeantHere({ x, y, atMs: performance.now() })) onTap(value);
  });
};
