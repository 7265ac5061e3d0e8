import { sum } from '../numbers/index.js';
import { angleBetween, changeOver, peaksOf } from './change.js';
import { BAR, BEAT, EIGHT } from './lengths.js';
import { changeOfRepeats, likenessByLag, onlyRepeats } from './repetition.js';
import { standardised } from './vectors.js';

const CONGA_BAND = 4;
const BASS_BAND = 5;
const REPEAT_REACH_BARS = 32;
const REPEAT_SHARE = 0.15;

/**
 * Curves that tend to rise at some place in the bar, with a value for each half
 * beat, in standard deviations. The last three are flat but for their peaks.
 */
export function* measureCues(halves) {
  const all = (name) => halves.map((half) => half[name]);
  const curveOf = (read) => standardised(halves.map(read));
  const repeats = yield* onlyRepeats(
    yield* likenessByLag(all('tones'), BAR, REPEAT_REACH_BARS),
    REPEAT_SHARE,
  );
  return {
    stroke: curveOf(({ attacks }) => sum(attacks.slice(0, BASS_BAND))),
    bassStroke: curveOf(({ attacks }) => attacks[BASS_BAND]),
    bassNote: curveOf(({ bass }) => bass),
    conga: curveOf(({ levels }) => levels[CONGA_BAND]),
    newChord: yield* changeOver(all('chroma'), 2 * BEAT, angleBetween),
    newHarmony: peaksOf(yield* changeOver(all('chroma'), 2 * EIGHT), BAR),
    newPlayers: peaksOf(yield* changeOver(all('timbre'), 2 * EIGHT), BAR),
    newPhrase: peaksOf(yield* changeOfRepeats(repeats, EIGHT), BAR),
  };
}
