import {
  beatLengthMs,
  beatMsOf,
  COUNTS,
  nearestBeat,
  timeOfBeat,
} from '../beats/index.js';

// Two missed 1s still leave the beats between their neighbours well known.
const WIDEST_GAP_BEATS = 3.5 * COUNTS;
// A short phrase this soon after "This is 1" is mostly a wrong press put right.
const CORRECTION_BEATS = 3 * COUNTS;
// The beats were tapped for about this long before "This is 1".
const USUAL_TAPS = 2 * COUNTS;
// A press further than this from a tapped beat may have meant its neighbour.
const CLEAR_PRESS_BEATS = 0.4;

const correctionAfter = ({ restarts }, pressed) =>
  restarts.findLast(
    (beat) => beat > pressed && beat < pressed + CORRECTION_BEATS,
  );

/*
 * Version 1 kept no record of the taps, but they left a mark: where "tap every
 * 1" began, the guessed opening ends in an anchor of its own, a beat earlier.
 */
const firstTappedBeat = (map) => {
  const beats = map.anchors.slice(0, 4).map(([beat]) => beat);
  const pressed = beats.find(
    (beat, index) => index > 1 && beat - beats[index - 1] <= 2,
  );
  if (pressed === undefined) return 0;
  return correctionAfter(map, pressed) ?? (pressed > USUAL_TAPS ? pressed : 0);
};

/** The `{ startMs, endMs }` stretches of a map whose beats are no guess. */
export const tappedSpansOf = ({ source, beatMap, durationMs, tappedSpans }) => {
  if (source === 'link' && tappedSpans.length) return tappedSpans;
  const isFromAudio = source !== 'link' || Boolean(durationMs);
  const first = isFromAudio ? 0 : firstTappedBeat(beatMap);
  const startMs = Math.round(timeOfBeat(beatMap, first));
  return [{ startMs, endMs: Math.max(startMs, beatMap.anchors.at(-1)[1]) }];
};

/** The spans in order, with those that nearly touch made one. */
export const mergeSpans = (spans, { bpm }) => {
  const merged = [];
  for (const span of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const [startMs, endMs] = [span.startMs, span.endMs].map(Math.round);
    const last = merged.at(-1);
    if (last && startMs - last.endMs <= WIDEST_GAP_BEATS * beatMsOf(bpm)) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
};

/*
 * The beat taps get their counts backwards from "This is 1", which is wrong if
 * the press fell between two of their beats or a short phrase came before it.
 * So they are only relied on where that saves a second pass over the opening.
 */
const firstKnownBeat = (map, taps, pressMs) => {
  const pressed = nearestBeat(map, pressMs);
  const squeeze = beatLengthMs(map, pressed - 1) / beatLengthMs(map, 0);
  const reachTheTop =
    nearestBeat(map, taps[0]) <= 0 && Math.abs(squeeze - 1) < CLEAR_PRESS_BEATS;
  return correctionAfter(map, pressed) ?? (reachTheTop ? 0 : pressed);
};

/** The tapped spans of a song, once a marking of it is saved. */
export const tappedSpansAfter = (song, { draft, beatMap }) => {
  if (song.source !== 'link') return [];
  const { savedMap, taps, oneMs, repairs } = draft;
  const ones = [oneMs ?? [], repairs.flatMap((each) => each.ones ?? [])].flat();
  const first = savedMap
    ? -Infinity
    : firstKnownBeat(beatMap, taps, ones[0] ?? taps[0]);
  const tapped = [...taps, ...ones]
    .filter((ms) => nearestBeat(beatMap, ms) >= first)
    .map((ms) => ({ startMs: ms, endMs: ms }));
  const saved = savedMap ? tappedSpansOf(song) : [];
  return mergeSpans([...saved, ...tapped], beatMap);
};
