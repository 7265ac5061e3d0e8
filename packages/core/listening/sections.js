import {
  beatAtTime,
  countOfBeat,
  eightAtTime,
  eightOfBeat,
  isStrongCount,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';
import { range } from '../numbers/index.js';
import { reporting } from '../slices/index.js';
import { compareBars } from './bars.js';
import { changeOver } from './change.js';
import { measureFeatures } from './features.js';
import { describeHalfBeats } from './halfBeats.js';
import { BEAT, EIGHT } from './lengths.js';
import { changeOfRepeats } from './repetition.js';
import { nameParts } from './sectionNames.js';
import { distance, meanVector } from './vectors.js';

// In standard deviations, and the highest within this many eights each way.
const LEAST_NOVELTY = 0.15;
const RIVAL_EIGHTS = 2;
const SHORTEST_SONG = 4 * EIGHT;

// The progress at which each long step ends.
const MEASURED = 0.3;
const DESCRIBED = 0.8;

/** How much each of the compared bars sounds like the start of a section. */
export function* noveltyOf({ timbres, tones, tune, groove }) {
  return meanVector([
    yield* changeOfRepeats(tune.repeats, 4),
    yield* changeOfRepeats(groove.repeats, 4),
    yield* changeOver(timbres, 4),
    yield* changeOver(timbres, 8),
    yield* changeOver(tones, 8),
  ]);
}

// The mean of some bars' sounds, and its standard error.
const meanSoundOf = (sounds) => {
  const sound = meanVector(sounds);
  const misses = sounds.map((each) => distance(each, sound));
  return { sound, error: Math.hypot(...misses) / sounds.length };
};

/** Sections as `{ name, startCount, endCount }`, or none if all sounds alike. */
export const sectionsOf = ({ bars, novelty }, beatMap, dance) => {
  if (!bars.isVaried) return [];
  const beats = bars.timesMs.map((ms) => nearestBeat(beatMap, ms));
  const ones = range(beats.length).filter(
    (bar) => beats[bar] >= 0 && countOfBeat(beatMap, beats[bar]) === 1,
  );
  const starts = ones.filter(
    (bar, at) =>
      at === 0 ||
      (novelty[bar] > LEAST_NOVELTY &&
        ones
          .slice(Math.max(1, at - RIVAL_EIGHTS), at + RIVAL_EIGHTS + 1)
          .every((rival) => novelty[rival] <= novelty[bar])),
  );
  const edges = [
    ...starts.map((bar) => eightOfBeat(beatMap, beats[bar])),
    eightAtTime(beatMap, timeOfBeat(beatMap, beats.at(-1) - 1)) + 1,
  ];
  const parts = starts.map((first, index) => ({
    startCount: edges[index],
    endCount: edges[index + 1],
    ...meanSoundOf(bars.sounds.slice(first, starts[index + 1])),
  }));
  return nameParts(parts, dance);
};

/**
 * Sections for any beat map of a song, from its mono samples. Yields its
 * progress from 0 to 1.
 */
export function* suggestSections(mono, beatMap, dance) {
  const features = yield* reporting(
    (share) => share * MEASURED,
    measureFeatures(mono),
  );
  const length = Math.floor(
    BEAT * beatAtTime(beatMap, features.onsets.durationMs),
  );
  if (length < SHORTEST_SONG) return [];
  const timesMs = range(length + 1).map((half) =>
    timeOfBeat(beatMap, half / BEAT),
  );
  const halves = yield* reporting(
    (share) => MEASURED + share * (DESCRIBED - MEASURED),
    describeHalfBeats(features, timesMs),
  );
  const firsts = range(length).filter((half) =>
    isStrongCount(countOfBeat(beatMap, half / BEAT)),
  );
  const bars = yield* reporting(() => DESCRIBED, compareBars(halves, firsts));
  const novelty = yield* reporting(() => 1, noveltyOf(bars));
  return sectionsOf({ bars, novelty }, beatMap, dance);
}
