import { framesIn, SAMPLE_RATE } from './sound.js';
import { FULL_SCALE } from './wav.js';

const CLICK_MS = 35;

// High and pure, so that it stands apart from every drum of a band.
const synthesise = (pitchHz, level) => {
  const length = framesIn(CLICK_MS, SAMPLE_RATE);
  const samples = new Int16Array(length).map(
    (_, frame) =>
      FULL_SCALE *
      level *
      (1 - frame / length) ** 3 *
      Math.sin((2 * Math.PI * pitchHz * frame) / SAMPLE_RATE),
  );
  return { samples, sampleRate: SAMPLE_RATE, attackFrames: 2 };
};

/** A click on each of the beats, `{ ms, count }`: higher and louder on 1. */
export const clickStrokes = (beats) => {
  const accent = synthesise(2093, 0.6);
  const plain = synthesise(1397, 0.4);
  return beats.map(({ ms, count }) => ({
    sound: count === 1 ? accent : plain,
    ms,
  }));
};
