import * as v from 'valibot';
import { MAX_BPM, MIN_BPM } from './tempo.js';

// Far outside any music, yet they keep a song's beats to a number we can list.
const SHORTEST_BEAT_MS = 50;
const LONGEST_BEAT_MS = 60_000;
const FARTHEST_BEAT = 1_000_000;
export const LONGEST_SONG_MS = 24 * 3_600_000;

const isAnchor = (anchor) =>
  Array.isArray(anchor) &&
  anchor.length === 2 &&
  Number.isInteger(anchor[0]) &&
  Number.isFinite(anchor[1]) &&
  Math.abs(anchor[0]) <= FARTHEST_BEAT &&
  Math.abs(anchor[1]) <= LONGEST_SONG_MS;

const follows = (earlier, later) => {
  const beats = later[0] - earlier[0];
  const beatMs = (later[1] - earlier[1]) / beats;
  return beats > 0 && beatMs >= SHORTEST_BEAT_MS && beatMs <= LONGEST_BEAT_MS;
};

// One pass with no copies: a library's anchors are all checked at launch.
const areAnchors = (anchors) =>
  Array.isArray(anchors) &&
  anchors.length > 0 &&
  anchors.every(
    (anchor, index) =>
      isAnchor(anchor) && (index === 0 || follows(anchors[index - 1], anchor)),
  );

export const BpmSchema = v.pipe(
  v.number(),
  v.minValue(MIN_BPM),
  v.maxValue(MAX_BPM),
);

export const BeatMapSchema = v.object({
  bpm: BpmSchema,
  anchors: v.custom(areAnchors, 'Anchors must be [beat, ms] pairs, in order'),
  restarts: v.pipe(
    v.array(v.pipe(v.number(), v.integer(), v.maxValue(FARTHEST_BEAT))),
    v.everyItem(
      (beat, index, beats) => beat > (beats[index - 1] ?? 0),
      'Restarts must come after beat 0, in order',
    ),
  ),
});
