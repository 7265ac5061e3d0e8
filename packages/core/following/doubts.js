import { COUNTS } from '../beats/index.js';
import { mean, median } from '../numbers/index.js';

// Shares of what is usual in this song.
const MUSIC_MATCH = 0.3;
const BREAK_MATCH = 0.22;
const WEAK_GAIN = 0.3;
// From one eight to the next. A live band wanders by less than half of this.
const SUDDEN_TEMPO = 0.05;
// A doubt shows only once it is under way.
const MARGIN_BEATS = 2;
const MOST_TO_HEAR = 6;

// The most telling first.
const REASONS = ['break', 'tempo', 'weak'];

const meansAround = (values, reach) =>
  values.map((_, at) =>
    mean(values.slice(Math.max(0, at - reach), at + reach)),
  );

export const withoutSilentEnds = (heard) => {
  const least = MUSIC_MATCH * mean(heard.map(({ match }) => match));
  const areMusic = heard.map(({ match }) => match > least);
  return heard.slice(areMusic.indexOf(true), areMusic.lastIndexOf(true) + 1);
};

const tempoChangeAt = ({ anchors }, beat) => {
  if (beat < COUNTS || beat + COUNTS >= anchors.length) return 0;
  const beforeMs = anchors[beat][1] - anchors[beat - COUNTS][1];
  const afterMs = anchors[beat + COUNTS][1] - anchors[beat][1];
  return Math.abs(Math.log(afterMs / beforeMs));
};

const areUnder = (share, values) => {
  const least = share * median(values);
  return values.map((value) => value <= least);
};

/** The stretches of beats where the count may have slipped, and why. */
export function* findDoubts(heard, grid) {
  const matches = heard.map(({ match }) => match);
  const areBreaks = areUnder(BREAK_MATCH, meansAround(matches, COUNTS / 4));
  yield;
  const gains = heard.map(({ gain }) => gain);
  const areWeak = areUnder(WEAK_GAIN, meansAround(gains, COUNTS / 2));
  yield;
  const reasonAt = (beat) => {
    if (areBreaks[beat]) return 'break';
    if (tempoChangeAt(grid, beat) > SUDDEN_TEMPO) return 'tempo';
    return areWeak[beat] ? 'weak' : null;
  };

  const doubts = [];
  heard.forEach((_, beat) => {
    const reason = reasonAt(beat);
    if (!reason) return;
    const to = Math.min(heard.length - 1, beat + MARGIN_BEATS);
    const open = doubts.at(-1);
    if (open && to - open.to <= COUNTS) {
      open.to = to;
      open.reason = REASONS.find((each) =>
        [reason, open.reason].includes(each),
      );
    } else {
      doubts.push({ from: Math.max(0, beat - MARGIN_BEATS), to, reason });
    }
  });
  return doubts;
}

export const longestFirst = (doubts) =>
  [...doubts].sort((a, b) => b.to - b.from - (a.to - a.from));

/** The few longest doubts in the song's order, as `{ fromMs, toMs, reason }`. */
export const worthHearing = (doubts, { anchors }) =>
  longestFirst(doubts)
    .slice(0, MOST_TO_HEAR)
    .sort((a, b) => a.from - b.from)
    .map(({ from, to, reason }) => ({
      fromMs: Math.max(0, Math.round(anchors[from][1])),
      toMs: Math.round(anchors[to][1]),
      reason,
    }));
