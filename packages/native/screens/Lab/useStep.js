import { useFrameValue } from '../../hooks/useFrameValue';

/** Which of an eight's equal steps is sounding, from 0, or null in silence. */
export const useStep = ({ readPlace, isPlaying }, steps) =>
  useFrameValue(() => {
    const place = readPlace();
    return place === null ? null : Math.floor(place * steps);
  }, isPlaying);
