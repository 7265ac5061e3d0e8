import { PracticeSchema, withPractice } from '@unocho/core/practice';
import { setTimer } from '../playback/timers';
import { createSavedStore } from './savedStore';

const RECORD_EVERY_MS = 15_000;
// Timers stop in the background. Past a long song, the device was asleep.
const LONGEST_STRETCH_MS = 10 * 60_000;

export const usePractice = createSavedStore({
  name: 'practice',
  schema: PracticeSchema,
  initial: () => ({ msByDay: {}, lastSongId: null }),
});

export const notePlayed = (lastSongId) => usePractice.setState({ lastSongId });

const holders = new Set();
let recordedUntil;
let cancelTimer;

const record = () => {
  const now = new Date();
  const from = new Date(Math.max(recordedUntil, now - LONGEST_STRETCH_MS));
  recordedUntil = now;
  const { msByDay } = usePractice.getState();
  usePractice.setState({ msByDay: withPractice(msByDay, from, now) });
};

const recordLater = () => {
  cancelTimer = setTimer(() => {
    record();
    recordLater();
  }, RECORD_EVERY_MS);
};

/** Counts as practice until the result is called. Overlaps count once. */
export const timePractice = () => {
  if (!holders.size) {
    recordedUntil = new Date();
    recordLater();
  }
  const stop = () => {
    if (!holders.delete(stop) || holders.size) return;
    cancelTimer();
    record();
  };
  holders.add(stop);
  return stop;
};

/** Ends the timing, and records nothing more of it. */
export const dropPractice = () => {
  holders.clear();
  cancelTimer?.();
};
