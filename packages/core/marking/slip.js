import {
  beatOfEight,
  COUNTS,
  eightAtTime,
  nearestBeat,
  nearestEight,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';
import { PEAKS_PER_SECOND } from '../waveform/index.js';

/*
 * A search for where the count slipped is { right, wrong }: an eight where the
 * count is known to be right, and a later one where it is not. Each listen
 * halves the stretch between them.
 */

const EIGHTS_IN_A_LISTEN = 3;
// Short enough to hear through in one go.
const NARROW_EIGHTS = 4;
const RUN_UP_BEATS = 2;
// Nobody can tell the 1 in what is left of a fade below this.
const FAINTEST_PEAK = 0.15;

const spanOf = (map, fromEight, toEight) => ({
  fromMs: Math.max(
    0,
    timeOfBeat(map, beatOfEight(map, fromEight) - RUN_UP_BEATS),
  ),
  toMs: timeOfEight(map, toEight + EIGHTS_IN_A_LISTEN),
});

const lastListen = (map, endMs) =>
  Math.max(0, eightAtTime(map, endMs) - EIGHTS_IN_A_LISTEN);

const middleOf = ({ right, wrong }) => Math.floor((right + wrong) / 2);

export const musicEndMs = (peaks) => {
  let end = peaks.length;
  while (end > 0 && peaks[end - 1] < FAINTEST_PEAK) end--;
  return (end * 1000) / PEAKS_PER_SECOND;
};

/** What to play for "Still on 1 at the end?". */
export const endSpan = (map, endMs) =>
  spanOf(map, lastListen(map, endMs), lastListen(map, endMs));

/** The search after a no, given a time at which the user heard a 1. */
export const startSearch = (map, { oneMs, endMs }) => {
  const wrong = lastListen(map, endMs);
  const heard = Math.max(0, nearestEight(map, oneMs));
  return { right: heard < wrong ? heard : 0, wrong };
};

export const listensLeft = ({ right, wrong }) =>
  Math.max(0, Math.ceil(Math.log2((wrong - right) / NARROW_EIGHTS)));

/** What to play next: the middle, or with no listens left, the slip itself. */
export const searchSpan = (map, search) =>
  listensLeft(search)
    ? spanOf(map, middleOf(search), middleOf(search))
    : spanOf(map, search.right, search.wrong);

export const answerSearch = (search, isOnOne) => ({
  ...search,
  [isOnOne ? 'right' : 'wrong']: middleOf(search),
});

/**
 * Where to restart the count for a 1 pressed at `ms`. A press that comes after
 * the stretch that was found counts back into it, an eight at a time.
 */
export const slipAt = (map, { wrong }, ms) => {
  const pressed = nearestBeat(map, ms);
  const beyond = pressed - beatOfEight(map, wrong + EIGHTS_IN_A_LISTEN);
  const eightsBack = Math.max(0, Math.ceil(beyond / COUNTS));
  return timeOfBeat(map, pressed - eightsBack * COUNTS);
};
