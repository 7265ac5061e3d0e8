import {
  beatOfEight,
  COUNTS,
  eightAtTime,
  eightOfBeat,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';
import { clamp, range } from '../numbers/index.js';
import { trustedSpans } from '../songs/index.js';
import { asHeard } from './plan.js';

/*
 * "Find the 1" drops the dancer into songs at random. A drop is laid out like
 * the plan of a round, from the start of its own audio, and is mixed as one.
 */

export const DROPS = 5;

// The first eight is cut into, so four of them hold three 1s.
const LEAST_EIGHTS = 4;
const MOST_EIGHTS = 8;
// In beats. A tap on the first sound must never pass for a 1.
const CLEAR_OF_THE_ONE = 0.75;

const pickFrom = (items, random) => items[Math.floor(random() * items.length)];

const lowestBy = (items, costOf) => {
  const least = Math.min(...items.map(costOf));
  return items.filter((item) => costOf(item) === least);
};

/**
 * The runs of whole eights, `{ from, to }`, that a drop can use. Their count is
 * trusted, and they hold no short phrase, which nobody could hear coming.
 */
export const passagesOf = (song) =>
  trustedSpans(song).flatMap(({ startMs, endMs }) => {
    const { beatMap } = song;
    // A span's start is rounded to the millisecond.
    const first = eightAtTime(beatMap, startMs - 1) + 1;
    const last = eightAtTime(beatMap, endMs);
    const shortOnes = beatMap.restarts
      .map((beat) => eightOfBeat(beatMap, beat - 1))
      .filter((eight) => first <= eight && eight < last);
    return [first - 1, ...shortOnes]
      .map((before, index) => ({
        from: before + 1,
        to: shortOnes[index] ?? last,
      }))
      .filter(({ from, to }) => to - from >= LEAST_EIGHTS);
  });

// As far as the song allows, a place that no earlier drop has played.
const placeIn = (song, earlier, random) => {
  const passages = passagesOf(song);
  const longest = Math.max(...passages.map(({ from, to }) => to - from));
  const eights = clamp(Math.floor(longest / 2), LEAST_EIGHTS, MOST_EIGHTS);
  const starts = passages.flatMap(({ from, to }) =>
    range(to - from - eights + 1).map((index) => from + index),
  );
  const overlapOf = (eight) =>
    Math.max(
      0,
      ...earlier.map((drop) => eights - Math.abs(drop.eight - eight)),
    );
  return { eight: pickFrom(lowestBy(starts, overlapOf), random), eights };
};

/** The next drop, into one of the `songs` that `earlier` drops used least. */
export const planDrop = (songs, earlier, random = Math.random) => {
  const dropsInto = ({ id }) =>
    earlier.filter(({ source }) => source.song.id === id);
  const song = pickFrom(
    lowestBy(songs, (each) => dropsInto(each).length),
    random,
  );
  const { eight, eights } = placeIn(song, dropsInto(song), random);
  const entry =
    beatOfEight(song.beatMap, eight) +
    CLEAR_OF_THE_ONE +
    random() * (COUNTS - 1 - 2 * CLEAR_OF_THE_ONE);
  const fromMs = timeOfBeat(song.beatMap, entry);
  return {
    source: { song, fromMs },
    eight,
    beatMap: asHeard(song.beatMap, fromMs, 1),
    rate: 1,
    startBeat: Math.ceil(entry),
    endBeat: beatOfEight(song.beatMap, eight + eights),
    durationMs: timeOfEight(song.beatMap, eight + eights) - fromMs,
    helps: { voice: null },
  };
};

/** The same passage, with a voice that says every count. */
export const counted = (drop) => ({ ...drop, helps: { voice: 'all' } });
