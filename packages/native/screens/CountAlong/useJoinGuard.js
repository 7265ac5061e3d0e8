import { useTapGuard } from '../../hooks/useTapGuard';
import { useCountAlong } from '../../stores/countAlong/state';

const GUARD_MS = 700;

/**
 * A link song's controls appear under the finger that tapped the 1, and that
 * finger may tap the 2 as well.
 */
export const useJoinGuard = () =>
  useTapGuard(useCountAlong(({ via }) => (via === 'link' ? GUARD_MS : 0)));
