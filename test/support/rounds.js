import { newProfile } from '@unocho/core/profile';
import { firstSetup, planRound, roundOf } from '@unocho/core/training';
import { playbackEpochMs } from './sound.js';
import { tapAt } from './taps.js';

/** The stored state of the Tap Trainer. */
export const trainerWith = (setup) => ({
  setup: { ...firstSetup(newProfile('en')), ...setup },
  isCalibrated: false,
});

export const storedSession = ({ startedAt, ...fields }) => ({
  id: crypto.randomUUID(),
  mode: 'on2',
  songId: null,
  bpm: 160,
  taps: 8,
  meanOffsetMs: -18.2,
  steadinessMs: 17.6,
  beatAccuracyPct: 100,
  score: 82,
  tallies: {},
  durationMs: 16_700,
  startedAt: new Date(startedAt).toISOString(),
  ...fields,
});

/** The plan that the app makes from a stored set-up. */
export const planFor = ({ setup }, song) => planRound(roundOf({ setup, song }));

/** Waits for the sound, and taps the pad at times counted from its start. */
export const tapPadAt = async (page, timesMs) => {
  const startMs = await playbackEpochMs(page);
  const epochTimesMs = timesMs.map((ms) => startMs + ms);
  await tapAt(page.getByRole('button', { name: /^Tap / }), epochTimesMs);
  return epochTimesMs;
};
