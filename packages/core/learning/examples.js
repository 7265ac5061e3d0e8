import { VOICE_PATTERNS } from '../audio/index.js';
import {
  eightsOf,
  isInMutedBar,
  lettersOf,
  notesOf,
  rowsOf,
  TUNES,
} from '../band/index.js';
import {
  BAR_BEATS,
  beatAtTime,
  countOfBeat,
  COUNTS,
  eightOfBeat,
} from '../beats/index.js';
import { clamp } from '../numbers/index.js';

/*
 * An example is a piece for the band whose voice has no language yet, and:
 *
 *   marks  the counts that its drawing picks out
 *   shows  the parts that are drawn, when not all who play
 */

export const COUNTED = { voice: { pattern: 'all' } };

/** "5, 6, 7, 8", and then the band alone. */
export const COUNTED_IN = {
  countIn: BAR_BEATS,
  voice: { pattern: 'all', untilBeat: 0 },
};

export const WITH_SILENCES = { eights: 5, mutedBars: [2, 3, 6, 7] };

export const BREAK_ON_FIVE = { break: '======== X-......' };

/** Last eights that end on one hit. Each leaves four beats of quiet. */
export const STOPS = {
  one: { break: 'X-...... ........', counts: BAR_BEATS },
  five: BREAK_ON_FIVE,
};

export const STOP_COUNTS = { one: 1, five: 5 };

export const calling = (pattern) => ({
  voice: { pattern },
  marks: VOICE_PATTERNS[pattern],
});

export const stoppingOn = (stop) => ({
  ...calling('oneFive'),
  eights: [{}, {}, STOPS[stop]],
  marks: [STOP_COUNTS[stop]],
});

/** A dance's tune, with its restful chord on 5, where it would mislead. */
export const tuneRestingOnFive = (dance) => {
  const { line, home, away } = TUNES[dance];
  return { ...line, chords: `${away.at(-1)} ${home}` };
};

/**
 * A dance's tune over chords that take 16 counts, as in most choruses: every
 * other eight is tense on 1 and comes home on 5.
 */
export const tuneOver = (dance, eights = [{}, {}, {}, {}]) => {
  const { line, home, away } = TUNES[dance];
  const round = [`${home} ${away[0]}`, `${away[1]} ${home}`];
  return {
    ...line,
    eights: eights.map((eight, at) => ({ ...eight, chords: round[at % 2] })),
  };
};

export const exampleOf = (fields) => ({ eights: 4, marks: [], ...fields });

export const pieceOfExample = (example, language) => ({
  ...example,
  voice: example.voice && { ...example.voice, language },
});

const isBreakHit = (eight, share) => {
  const letters = lettersOf(eight.break ?? '');
  return letters[share * letters.length] === 'X';
};

/** Each eight's drawing: `{ variant, hasBreak, rows: [{ part, slots }] }`. */
export const drawingsOf = (example) => {
  const notes = notesOf(example).filter(
    ({ beat }) => !isInMutedBar(example, beat),
  );
  const drawn = example.shows ?? notes.map(({ part }) => part);
  const struck = new Set(notes.map(({ part, beat }) => `${part} ${beat}`));

  const asHeard = (eight, { part, slots }) => ({
    part,
    slots: slots.map((usual, slot) => {
      const share = slot / slots.length;
      if (!struck.has(`${part} ${eight.firstBeat + share * COUNTS}`))
        return null;
      return isBreakHit(eight, share) ? 'strong' : usual;
    }),
  });

  return eightsOf(example).map((eight) => ({
    variant: eight.variant,
    hasBreak: Boolean(eight.break),
    rows: rowsOf({ ...example, eights: [eight] })
      .filter(({ part }) => drawn.includes(part))
      .map((row) => asHeard(eight, row)),
  }));
};

/**
 * The eight to draw at a time, the count, and the share of the eight that has
 * gone. The count is null at the silent ends, and the share in a count-in too.
 */
export const placeInExample = ({ beatMap, firstBeat, endBeat }, ms) => {
  const exactBeat = beatAtTime(beatMap, ms);
  const beat = Math.floor(exactBeat);
  const isCounted = firstBeat <= beat && beat < endBeat;
  const drawnBeat = clamp(beat, Math.max(0, firstBeat), endBeat - 1);
  return {
    eight: eightOfBeat(beatMap, drawnBeat),
    count: isCounted ? countOfBeat(beatMap, beat) : null,
    share: beat === drawnBeat ? (exactBeat % COUNTS) / COUNTS : null,
  };
};
