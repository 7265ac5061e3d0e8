import { sum } from '../numbers/index.js';

// How far the chosen reading must lead the next best, to be called sure.
const SURE_LEADS = { beat: 3, bar: 1.5, one: 4 };
const MOST_DOUBTED_SHARE = 0.3;
// In fewer bars, too few phrases open to tell 1 from 5 for sure.
const FEWEST_SURE_BARS = 24;
// Where several short phrases were heard, there may well be one more.
const MOST_SURE_RESTARTS = 1;

/** The fields of a hearing that say how sure it is. */
export const sureness = ({ beat = false, bar = false, one = false } = {}) => ({
  oneStatus: one ? 'sure' : 'unsure',
  sureOf: { beat, bar, one },
});

const doubtedShareOf = ({ doubts, timesMs }) =>
  sum(doubts.map(({ startMs, endMs }) => endMs - startMs)) /
  (timesMs.at(-1) - timesMs[0]);

/** What a count is `sureOf`, and its `doubts` between 1 and 5. */
export const judgeCount = ({ pulse, placed, bars, songs, beatMap }) => {
  const beat =
    placed.beatLead >= SURE_LEADS.beat &&
    doubtedShareOf(pulse) <= MOST_DOUBTED_SHARE;
  const bar = beat && placed.barLead >= SURE_LEADS.bar;
  const close = songs
    .map(({ weakest }) => weakest)
    .filter(({ lead }) => lead < SURE_LEADS.one);
  const one =
    bar &&
    bars.isVaried &&
    !close.length &&
    bars.timesMs.length >= FEWEST_SURE_BARS &&
    beatMap.restarts.length <= MOST_SURE_RESTARTS;
  const doubts = close
    .filter(({ isWholeSong }) => bar && (!isWholeSong || songs.length > 1))
    .map((stretch) => ({ ...stretch, kind: 'oneOrFive' }));
  return { sureOf: { beat, bar, one }, doubts };
};
