import {
  BAR_BEATS,
  beatLengthMs,
  beatOfEight,
  bpmOf,
  countOfBeat,
  COUNTS,
  nearestBeat,
  nearestEight,
  steadyBeatMap,
  timeOfBeat,
  timeOfEight,
} from '../beats/index.js';
import { fitOnes } from '../following/index.js';
import { mergeSpans, tappedSpansOf, withNewBeats } from '../marking/index.js';
import { mean, median, range } from '../numbers/index.js';
import { Problem } from '../problems/index.js';
import { withBeatMap } from '../songs/index.js';
import { joinEightFrom } from './joinPlaces.js';

/*
 * The opening is tapped in a second pass, from the song's first 1 until a few
 * eights into what was tapped before. Each pass has its own countdown, so those
 * shared eights say how far apart their clocks are.
 */

const SHARED_EIGHTS = 5;
const FEWEST_SHARED = 2;
// At four beats apart, it could as well be the eight before or after.
const FARTHEST_APART_BEATS = 3;
const WIDEST_SCATTER_BEATS = 0.6;
const FIRST_PHRASE_BEATS = [BAR_BEATS, COUNTS, 2 * COUNTS];

/** The time in the song at which the second pass has gone far enough. */
export const openingEndMs = (song) => {
  const last = joinEightFrom(song, 0) + SHARED_EIGHTS - 1;
  return timeOfBeat(song.beatMap, beatOfEight(song.beatMap, last) + BAR_BEATS);
};

// Leaves out a touch before the music, such as one as the countdown ended.
const mapOfPass = (taps, bpm) => {
  if (taps.length < FEWEST_SHARED) throw new Problem('link.problems.tooFew');
  const pass = fitOnes(steadyBeatMap(bpm, taps[0]), taps);
  const secondOne = taps
    .map((ms) => nearestBeat(pass, ms))
    .find((beat) => beat > 0 && countOfBeat(pass, beat) === 1);
  return FIRST_PHRASE_BEATS.includes(secondOne)
    ? pass
    : mapOfPass(taps.slice(1), bpm);
};

// How much later the pass has the same music than the map.
const lagOf = (pass, taps, map, meeting) => {
  const tapped = taps.map((ms) => nearestBeat(pass, ms));
  const lags = range(SHARED_EIGHTS).flatMap((index) => {
    const ms = timeOfEight(map, meeting + index);
    const beat = beatOfEight(pass, nearestEight(pass, ms));
    return tapped.includes(beat) ? timeOfBeat(pass, beat) - ms : [];
  });
  if (lags.length < FEWEST_SHARED) throw new Problem('link.problems.tooFew');
  const beatMs = beatLengthMs(map, beatOfEight(map, meeting));
  const middleMs = median(lags);
  // One pass may have a short phrase an eight sooner than the other.
  const agreeing = lags.filter(
    (lagMs) => Math.abs(lagMs - middleMs) <= WIDEST_SCATTER_BEATS * beatMs,
  );
  if (
    agreeing.length < FEWEST_SHARED ||
    Math.abs(middleMs) > FARTHEST_APART_BEATS * beatMs
  ) {
    throw new Problem('link.problems.apart');
  }
  return mean(agreeing);
};

/**
 * The song's beat map with the opening that was tapped, and the first of those
 * taps as beat 0. Throws a `Problem` if the two passes cannot be lined up.
 */
export const fitOpening = (song, taps) => {
  const { beatMap: map } = song;
  const meeting = joinEightFrom(song, 0);
  const oldBeat = beatOfEight(map, meeting);
  const pass = mapOfPass(taps, bpmOf(beatLengthMs(map, oldBeat)));
  const lagMs = lagOf(pass, taps, map, meeting);
  const meetingMs = timeOfBeat(map, oldBeat) + lagMs;
  const newBeat = beatOfEight(pass, nearestEight(pass, meetingMs));

  const beatsOf = ({ anchors }) => anchors.map(([beat]) => beat);
  const opening = [0, ...beatsOf(pass).filter((beat) => beat > 0)]
    .filter((beat) => beat < newBeat)
    .map((beat) => [beat, timeOfBeat(pass, beat) - lagMs]);
  const later = beatsOf(map).filter((beat) => beat > oldBeat);
  const renumber = (beat) => beat - oldBeat + newBeat;
  const rest = [oldBeat, ...(later.length ? later : [oldBeat + COUNTS])].map(
    (beat) => [renumber(beat), timeOfBeat(map, beat)],
  );
  return {
    bpm: map.bpm,
    anchors: [...opening, ...rest].map(([beat, ms]) => [
      beat,
      Math.round(ms) + 0,
    ]),
    restarts: [
      ...pass.restarts.filter((beat) => beat <= newBeat),
      ...map.restarts.filter((beat) => beat > oldBeat).map(renumber),
    ].filter((beat) => beat > 0),
  };
};

/**
 * The song with the beat map that `fitOpening` gave. Its sections keep their
 * times, or with `keepsEights` their distance from the first 1, which is right
 * for those that version 1 cut after a join on the true first 1.
 */
export const withOpening = (song, beatMap, { keepsEights } = {}) => {
  const opening = {
    startMs: timeOfBeat(beatMap, 0),
    endMs: timeOfEight(song.beatMap, joinEightFrom(song, 0)),
  };
  const moved = (keepsEights ? withBeatMap : withNewBeats)(song, beatMap);
  const top = song.sections.find(({ startCount }) => startCount === 0);
  return {
    ...moved,
    sections: moved.sections.map((section) =>
      section.id === top?.id ? { ...section, startCount: 0 } : section,
    ),
    tappedSpans: mergeSpans([opening, ...tappedSpansOf(song)], beatMap),
  };
};

/**
 * A section whose start tells which of those two is right: its `name`, its time
 * `ms`, and its `movedMs` with `keepsEights`. Null if the choice changes nothing.
 */
export const sectionInDoubt = (song, beatMap) => {
  const section = song.sections.find(({ startCount }) => startCount > 0);
  if (!section) return null;
  const ms = timeOfEight(song.beatMap, section.startCount);
  if (nearestEight(beatMap, ms) === section.startCount) return null;
  const movedMs = timeOfEight(beatMap, section.startCount);
  return { name: section.name, ms, movedMs };
};
