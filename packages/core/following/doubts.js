import { COUNTS } from '../beats/index.js';
import { mean, median } from '../numbers/index.js';

// Shares of what is usual in this song.
const MUSIC_MATCH = 0.3;
const BREAK_MATCH = 0.22;
const WEAK_GAIN = 0.3;
const SILENT_ENERGY = 0.01;
// From one eight to the next. A live band wanders by less than half of this.
const SUDDEN_TEMPO = 0.05;
// A doubt shows only once it is under way.
export const MARGIN_BEATS = 2;
// The stroke that ends a silence may come this early.
const EARLY_FRAMES = 3;

// The most telling first.
const KINDS = ['stop', 'tempo', 'lostBeat'];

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

function* energiesOf({ energies, frameMs }, { anchors }) {
  const totals = [];
  for (const [beat, ms] of anchors) {
    const from = Math.max(0, Math.round(ms / frameMs));
    const to = (anchors[beat + 1]?.[1] ?? 0) / frameMs - EARLY_FRAMES;
    let total = 0;
    for (const band of energies) {
      for (let frame = from; frame < to; frame++) total += band[frame] ?? 0;
    }
    totals.push(total);
    yield;
  }
  return totals;
}

/** The stretches of beats where the count may have slipped, and why. */
export function* findDoubts(onsets, heard, grid) {
  const matches = heard.map(({ match }) => match);
  const areBreaks = areUnder(BREAK_MATCH, meansAround(matches, COUNTS / 4));
  yield;
  const gains = heard.map(({ gain }) => gain);
  const areWeak = areUnder(WEAK_GAIN, meansAround(gains, COUNTS / 2));
  yield;
  const areSilent = areUnder(SILENT_ENERGY, yield* energiesOf(onsets, grid));
  const kindAt = (beat) => {
    if (areSilent[beat] && (areSilent[beat - 1] || areSilent[beat + 1]))
      return 'stop';
    if (areBreaks[beat]) return 'stop';
    if (tempoChangeAt(grid, beat) > SUDDEN_TEMPO) return 'tempo';
    return areWeak[beat] ? 'lostBeat' : null;
  };

  const doubts = [];
  heard.forEach((_, beat) => {
    const kind = kindAt(beat);
    if (!kind) return;
    const to = Math.min(heard.length - 1, beat + MARGIN_BEATS);
    const open = doubts.at(-1);
    if (open && to - open.to <= COUNTS) {
      open.to = to;
      open.kind = KINDS.find((each) => [kind, open.kind].includes(each));
    } else {
      doubts.push({ from: Math.max(0, beat - MARGIN_BEATS), to, kind });
    }
  });
  return doubts;
}

export const longestFirst = (doubts) =>
  [...doubts].sort((a, b) => b.to - b.from - (a.to - a.from));
