// The controls of a count whose song plays in a music app.
import { eightAtTime, nearestEight, timeOfEight } from '@unocho/core/beats';
import { comingEight, sameCountIn } from '@unocho/core/counting';
import { seekTo } from './controls';
import { countClock, mapTimeNow, useCountAlong } from './state';

const { getState, setState } = useCountAlong;

/** The eight whose 1 the starting tap will stand for. */
export const joinEightOf = ({ song }) =>
  comingEight(song.beatMap, mapTimeNow());

export const cueEight = (eight) =>
  seekTo(timeOfEight(getState().song.beatMap, Math.max(0, eight)));

// The tap says anew where the 1 is, so an earlier nudge no longer applies.
const startOnEight = (eight, atMs) => {
  const { song, player } = getState();
  setState({ nudgeMs: 0 });
  player.startAt(timeOfEight(song.beatMap, eight), atMs);
};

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
