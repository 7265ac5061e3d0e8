import { clamp } from '@unocho/core/numbers';
import { useFrameValue } from '../../hooks/useFrameValue';
import { ProgressBar } from '../ProgressBar';

// About a step for every two points, so that most frames draw nothing.
const STEPS = 200;

/** How much has been played, as a bar in equal parts. */
export const PlayedBar = ({ parts, readShare }) => {
  const share = useFrameValue(
    () => Math.round(clamp(readShare(), 0, 1) * STEPS) / STEPS,
  );
  return <ProgressBar share={share} parts={parts} />;
};
