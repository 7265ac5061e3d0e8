import { newProfile } from '@unocho/core/profile';
import { firstSetup, planRound, roundOf } from '@unocho/core/training';
import { setTimeout as sleep } from 'node:timers/promises';
import { playbackEpochMs } from './sound.js';
import { tapAt } from './taps.js';

const AHEAD_MS = 600;
const BATCH_MS = 2000;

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

/**
 * Taps the pad at times counted from the start of the sound. A busy machine's
 * player slips, so it is asked again where it is before every few taps.
 */
export const tapPadAt = async (page, timesMs) => {
  if (!timesMs.length) return;
  const [firstMs] = timesMs;
  await sleep((await playbackEpochMs(page)) + firstMs - AHEAD_MS - Date.now());
  const startMs = await playbackEpochMs(page);
  const due = timesMs.filter((ms) => ms < firstMs + BATCH_MS);
  await tapAt(
    page.getByRole('button', { name: /^(Tap|Toca) / }),
    due.map((ms) => startMs + ms),
  );
  await tapPadAt(page, timesMs.slice(due.length));
};
