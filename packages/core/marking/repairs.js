import { fitOnes } from '../following/index.js';
import { withOneAndFiveSwappedAt } from './doubts.js';
import {
  withBeatsShifted,
  withHalfBeat,
  withOnePinned,
  withTempoScaled,
} from './grid.js';
import {
  withOneAndFiveSwapped,
  withOneFrom,
  withOnesMoved,
  withOneThroughout,
  withoutRestart,
  withStartAt,
} from './ones.js';

const REPAIRS = {
  oneThroughout: (map, { ms }) => withOneThroughout(map, ms),
  oneFrom: (map, { ms }) => withOneFrom(map, ms),
  pin: (map, { ms }) => withOnePinned(map, ms),
  start: (map, { ms }) => withStartAt(map, ms),
  countThrough: (map, { restartMs }) => withoutRestart(map, restartMs),
  moveOnes: (map, { by }) => withOnesMoved(map, by),
  swap: withOneAndFiveSwapped,
  swapAt: (map, { doubt }) => withOneAndFiveSwappedAt(map, doubt),
  halfBeat: (map, { by }) => withHalfBeat(map, by),
  shift: (map, { by }) => withBeatsShifted(map, by),
  tempo: (map, { by, oneMs }) => withTempoScaled(map, by, oneMs),
  heard: (_, { hearing }) => hearing.beatMap,
  ones: (map, { ones }, onsets) =>
    ones.length > 1
      ? fitOnes(map, ones, { onsets })
      : withOneFrom(map, ones[0]),
};

// So that a new repair costs one step, however many came before it.
const outcomes = new WeakMap();

export const applyRepairs = (firstMap, repairs, onsets) =>
  repairs.reduce((map, repair) => {
    const known = outcomes.get(repair);
    if (known?.map === map && known.onsets === onsets) return known.repaired;
    const repaired = REPAIRS[repair.kind](map, repair, onsets);
    outcomes.set(repair, { map, onsets, repaired });
    return repaired;
  }, firstMap);
