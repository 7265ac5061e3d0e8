import { mp3FramesOf } from '../audio/index.js';
import { sum } from '../numbers/index.js';

/** Where an mp3's sound starts (-1 if nowhere), and how long it is. */
export const measureMp3 = (bytes) => {
  const frames = mp3FramesOf(bytes);
  return {
    start: frames[0]?.start ?? -1,
    durationMs: sum(frames.map(({ ms }) => ms)),
  };
};
