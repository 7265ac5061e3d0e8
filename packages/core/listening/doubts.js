import { countOfBeat, timeOfBeat } from '../beats/index.js';

// A doubt is { kind, startMs, endMs }: a stretch that is worth a listen.

const MOST_OF_THE_PULSE = 6;
// A song's closing hits and fade are no reason to check its count.
const ENDING_MS = 6000;
// The first 1 after a join comes within this long.
const AFTER_JOIN_MS = 3000;

const lengthOf = ({ startMs, endMs }) => endMs - startMs;

/** The first of the doubts that touches a time, or a stretch of time. */
export const doubtBetween = (doubts, fromMs, toMs = fromMs) =>
  doubts.find(({ startMs, endMs }) => startMs <= toMs && fromMs <= endMs);

const shortPhrasesOf = (beatMap) =>
  beatMap.restarts.map((beat) => ({
    kind: 'shortPhrase',
    startMs: timeOfBeat(beatMap, beat - countOfBeat(beatMap, beat - 1)),
    endMs: timeOfBeat(beatMap, beat),
  }));

/**
 * The doubts to show, in the song's order: every join and short phrase, the few
 * longest doubts of the pulse, and those of the count. A place is named once.
 */
export const worthHearing = (beatMap, pulse, countDoubts) => {
  const joins = pulse.doubts.filter(({ kind }) => kind === 'join');
  const shortPhrases = shortPhrasesOf(beatMap).filter(
    ({ startMs, endMs }) =>
      !doubtBetween(joins, startMs - AFTER_JOIN_MS, endMs),
  );
  const named = [...joins, ...shortPhrases];
  const others = pulse.doubts
    .filter(
      ({ startMs, endMs }) =>
        startMs >= pulse.musicStartMs &&
        startMs < pulse.timesMs.at(-1) - ENDING_MS &&
        !doubtBetween(named, startMs, endMs),
    )
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, MOST_OF_THE_PULSE);
  return [...named, ...others, ...countDoubts]
    .map(({ kind, startMs, endMs }) => ({
      kind,
      startMs: Math.max(0, Math.round(startMs)),
      endMs: Math.round(endMs),
    }))
    .filter((doubt) => lengthOf(doubt) > 0)
    .sort((a, b) => a.startMs - b.startMs);
};
