import { BANDS } from '../following/index.js';
import {
  angleBetween,
  changeOver,
  peaksOf,
  risesOf,
  unheardAt,
} from './change.js';
import { BAR, BEAT, EIGHT } from './lengths.js';
import { standardised } from './vectors.js';

const BASS = BANDS - 1;

export function* measureCues(halves) {
  const [chromas, notes, timbres] = ['chroma', 'notes', 'timbre'].map((name) =>
    halves.map((half) => half[name]),
  );
  const curveOf = (read) => standardised(halves.map(read));
  const back = [EIGHT, 2 * EIGHT, 4 * EIGHT];
  const lastHeard = yield* unheardAt(
    notes,
    back.map((lag) => -lag),
  );
  return {
    stroke: curveOf(({ attacks }) => attacks[2] + attacks[3] + attacks[4]),
    bassStroke: curveOf(({ attacks }) => attacks[BASS]),
    bassLevel: curveOf(({ levels }) => levels[BASS]),
    trebleLevel: curveOf(({ levels }) => levels[0] + levels[1]),
    noteChange: yield* changeOver(chromas, BEAT, angleBetween),
    chordChange: yield* changeOver(chromas, 2 * BEAT, angleBetween),
    newKey: peaksOf(yield* changeOver(chromas, 2 * EIGHT), BAR),
    newNotes: peaksOf(yield* changeOver(notes, 2 * EIGHT), BAR),
    newTimbre: peaksOf(yield* changeOver(timbres, 2 * EIGHT), BAR),
    entry: peaksOf(
      risesOf(yield* unheardAt(timbres, [BAR, EIGHT, 2 * EIGHT]), BAR),
      BAR,
    ),
    firstTime: peaksOf(risesOf(yield* unheardAt(notes, back), EIGHT), BAR),
    lastTime: peaksOf(
      risesOf(
        lastHeard.map((value) => -value),
        EIGHT,
      ),
      BAR,
    ),
  };
}
