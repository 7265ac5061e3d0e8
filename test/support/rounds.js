import { readWav } from '@unocho/core/audio';
import { newProfile } from '@unocho/core/profile';
import { firstSetup, planRound, roundOf } from '@unocho/core/training';
import { setTimeout as sleep } from 'node:timers/promises';
import { onsetsIn } from '../../bench/heard/onsets.js';
import { audiblePlayers, bytesPlayedBy, playbackEpochMs } from './sound.js';
import { tapAt } from './taps.js';

const AHEAD_MS = 600;
const BATCH_MS = 2000;
const SEARCHED_MS = 12_000;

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

/** When the file that is playing strikes, from its start until `untilMs`. */
export const strokesPlayed = async (page, { untilMs, ...options }) => {
  const [player] = await audiblePlayers(page);
  const { samples, sampleRate } = readWav(await bytesPlayedBy(page, player));
  const part = samples.subarray(0, (untilMs * sampleRate) / 1000);
  const levels = Float32Array.from(part, (sample) => sample / 32768);
  return onsetsIn({ samples: levels, sampleRate, startMs: 0 }, options);
};

/** When a count is still to come in a drop into clicks, whose 1s are louder. */
export const timesOfCount = async (page, count) => {
  const startMs = await playbackEpochMs(page);
  const ones = await strokesPlayed(page, { untilMs: SEARCHED_MS, level: 0.47 });
  const beatMs = (ones[1] - ones[0]) / 8;
  return ones
    .map((ms) => ms + (count - 1) * beatMs)
    .filter((ms) => startMs + ms > Date.now() + AHEAD_MS);
};
