import { bpmOf, COUNTS } from '../beats/index.js';
import { thinAnchors } from '../following/index.js';
import { median, roundToTenth } from '../numbers/index.js';

// The first 1 may be a rest, as in 2-3 clave, or the file's very first sample.
const OPENING_REST_BEATS = 1.25;
const EARLIEST_MS = -25;

/** The beat map of `{ ms, isOne }` beats. Beat 0 is the first 1 of the music. */
export const beatMapOf = (allBeats, musicStartMs) => {
  const beats = allBeats.filter(({ ms }) => ms >= EARLIEST_MS);
  const beatMs =
    median(beats.slice(COUNTS).map(({ ms }, at) => ms - beats[at].ms)) / COUNTS;
  const openingMs = musicStartMs - OPENING_REST_BEATS * beatMs;
  const ones = beats.flatMap(({ ms, isOne }, index) =>
    isOne && ms >= openingMs ? index : [],
  );
  return {
    bpm: roundToTenth(bpmOf(beatMs)),
    anchors: thinAnchors(
      beats.map(({ ms }, index) => [index - ones[0], Math.max(0, ms)]),
    ),
    restarts: ones
      .filter((index, at) => at > 0 && (index - ones[at - 1]) % COUNTS > 0)
      .map((index) => index - ones[0]),
  };
};
