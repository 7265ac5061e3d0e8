// The controls of a count whose song plays in a music app.
import { eightAtTime, nearestEight, timeOfEight } from '@unocho/core/beats';
import { comingEight, sameCountIn } from '@unocho/core/counting';
import { beatsFrom, joinEightFrom } from '@unocho/core/joining';
import { seekTo } from './controls';
import { countClock, mapTimeNow, useCountAlong } from './state';

const { getState, setState } = useCountAlong;

/** The eight whose 1 the starting tap will stand for. */
export const joinEightOf = ({ song }) =>
  joinEightFrom(song, comingEight(song.beatMap, mapTimeNow()));

export const cueEight = (eight) => {
  const { song } = getState();
  seekTo(timeOfEight(song.beatMap, joinEightFrom(song, eight)));
};

// The tap says anew where the beat is, so an earlier nudge no longer applies.
const startAt = (ms, atMs, isCountedIn) => {
  setState({ nudgeMs: 0, isCountedIn });
  getState().player.startAt(ms, atMs);
};

const startOnEight = (eight, atMs) =>
  startAt(timeOfEight(getState().song.beatMap, eight), atMs, false);

export const countInAt = (ms, atMs) => startAt(ms, atMs, true);

export const joinAt = (atMs) => startOnEight(joinEightOf(getState()), atMs);

export const rejoinAt = (atMs) =>
  startOnEight(
    nearestEight(getState().song.beatMap, countClock.timeAt(atMs)),
    atMs,
  );

/** Moves the count to another eight without losing the beat. */
export const moveToEight = (eight) =>
  seekTo(
    sameCountIn(getState().song.beatMap, mapTimeNow(), Math.max(-1, eight)),
  );

export const moveByEights = (eights) =>
  moveToEight(eightAtTime(getState().song.beatMap, mapTimeNow()) + eights);

export const moveByBeats = (beats) =>
  seekTo(beatsFrom(getState().song.beatMap, mapTimeNow(), beats));
