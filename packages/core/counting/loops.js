import {
  beatOfEight,
  COUNTS,
  countsInEight,
  eightAtTime,
  nearestEight,
  positionAt,
  timeOfEight,
} from '../beats/index.js';
import { wrap } from '../numbers/index.js';
import { comingEight } from './places.js';

/*
 * A loop is what the dancer asked for, in terms that outlast an edit of the map:
 *
 *   { kind: 'eights', eights, endMs }   so many eights, up to the 1 at that time
 *   { kind: 'section', id }             a section, with an eight of lead-in
 *   { kind: 'song' }                    all of it, from the top
 *
 * Its span is the stretch that turns round without a break in the count:
 * `{ startCount, endCount, startMs, endMs, section }`. A whole song has none.
 */

export const LOOP_EIGHTS = [2, 4];

// A loop turns a moment before its 1 is heard, which is not a jump out of it.
const SLACK_MS = 1000;

// A loop has to turn on 1s that the file has, and a copy may be cut at either end.
const firstOneOf = ({ beatMap }) => comingEight(beatMap, 0);
const lastOneOf = ({ beatMap, durationMs }) => eightAtTime(beatMap, durationMs);

const spanOf = ({ beatMap }, startCount, endCount, section) => ({
  startCount,
  endCount,
  startMs: timeOfEight(beatMap, startCount),
  endMs: timeOfEight(beatMap, endCount),
  section,
});

/** A loop of the last few eights, up to the end of the one that is playing. */
export const loopOfLastEights = ({ beatMap }, eights, eight) => ({
  kind: 'eights',
  eights,
  endMs: timeOfEight(beatMap, eight + 1),
});

const spanOfEights = (song, { eights, endMs }) => {
  const first = firstOneOf(song);
  const asked = Math.max(first + eights, nearestEight(song.beatMap, endMs));
  const end = Math.max(first + 1, Math.min(asked, lastOneOf(song)));
  return spanOf(song, Math.max(first, end - eights), end);
};

const spanOfSection = (song, section) => {
  const { endCount } = section;
  const startCount = Math.max(section.startCount, firstOneOf(song));
  const hasLeadIn = timeOfEight(song.beatMap, startCount - 1) >= 0;
  const end = Math.max(startCount + 1, Math.min(endCount, lastOneOf(song)));
  return spanOf(song, hasLeadIn ? startCount - 1 : startCount, end, section);
};

export const loopSpan = (song, loop) => {
  if (loop?.kind === 'eights') return spanOfEights(song, loop);
  const section = loop && song.sections.find(({ id }) => id === loop.id);
  return section ? spanOfSection(song, section) : null;
};

export const isNearSpan = ({ startMs, endMs }, ms) =>
  ms > startMs - SLACK_MS && ms < endMs + SLACK_MS;

/**
 * With a delay, the end of a loop is still heard after its player has turned.
 * That reads as a time just before the loop, which this takes back to its end.
 */
export const timeInLoop = (span, ms) => {
  if (!span || !isNearSpan(span, ms)) return ms;
  const { startMs, endMs } = span;
  // A seek to the start may land a rounding error short of it.
  if (Math.abs(ms - startMs) < 1) return startMs;
  return startMs + wrap(ms - startMs, endMs - startMs);
};

/** As `positionAt`, but after a loop's last eight comes its first. */
export const positionInLoop = (song, span, ms) => {
  const position = positionAt(song, ms);
  const isLast = span && position.eight === span.endCount - 1;
  if (!isLast || position.shortPhrase?.inCounts === 0) return position;
  const counts = countsInEight(song.beatMap, span.startCount);
  const inCounts = beatOfEight(song.beatMap, span.endCount) - position.beat;
  const shortPhrase = counts < COUNTS ? { counts, inCounts } : null;
  return { ...position, shortPhrase };
};
