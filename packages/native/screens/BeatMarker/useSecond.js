import { useFrameValue } from '../../hooks/useFrameValue';

/** The player's time in ms, drawn again only once a second. */
export const useSecond = ({ track, isPlaying }) =>
  useFrameValue(() => Math.floor(track.heardAt() / 1000), isPlaying) * 1000;
