import { BOUNCE_MS } from '../beats/index.js';
import { fitOnes } from '../following/index.js';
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

/*
 * A draft holds what the user did, and no beats of its own: a saved map, or
 * taps and a 1, and then repairs. Repairs name times in the song, so they hold
 * when the followed beats replace the line that stood in for them.
 */

export const FEWEST_TAPS = 8;

const NEW_RUN_AFTER_MS = 2500;
const NEW_RUN_OF_ONES_AFTER_MS = 30_000;
// A player's clock wavers by less than the first. More than the second is a seek.
const CLOCK_WAVER_MS = 20;
const CLOCK_JUMP_MS = 1000;

export const newDraft = (savedMap = null) => ({
  savedMap,
  taps: [],
  lastTouchMs: null,
  scale: 1,
  oneMs: null,
  repairs: [],
});

export const hasBeats = ({ savedMap, taps }) =>
  Boolean(savedMap) || taps.length >= FEWEST_TAPS;

/** Whether the user has said where the 1 is, by pressing or by moving it. */
export const hasOne = ({ savedMap, oneMs, repairs }) =>
  Boolean(savedMap) || oneMs !== null || repairs.length > 0;

export const hasUnsavedWork = ({ taps, repairs }) =>
  taps.length > 1 || repairs.length > 0;

/** A tap on the pad, at `ms` in the song and `touchMs` on the device's clock. */
export const addTap = (draft, { ms, touchMs }) => {
  const alone = { ...newDraft(), taps: [ms], lastTouchMs: touchMs };
  if (!draft.taps.length) return alone;
  const gapMs = touchMs - draft.lastTouchMs;
  if (gapMs < BOUNCE_MS) return draft;
  const dueMs = draft.taps.at(-1) + gapMs;
  const offMs = Math.abs(ms - dueMs);
  if (gapMs > NEW_RUN_AFTER_MS || offMs > CLOCK_JUMP_MS) return alone;
  return {
    ...draft,
    taps: [...draft.taps, offMs < CLOCK_WAVER_MS ? dueMs : ms],
    lastTouchMs: touchMs,
  };
};

/** `repair` is `{ kind }`, with the `ms` or the `by` that its kind takes. */
export const addRepair = (draft, repair) => ({
  ...draft,
  repairs: [...draft.repairs, repair],
});

/** "This is 1", for the whole song. */
export const markOne = (draft, ms) =>
  hasOne(draft)
    ? addRepair(draft, { kind: 'oneThroughout', ms })
    : { ...draft, oneMs: ms };

/** The taps of "tap every 1", if that is the last thing the user did. */
export const latestOnes = ({ repairs }) => repairs.at(-1)?.ones ?? [];

/** A tap of "tap every 1". */
export const tapOne = (draft, ms) => {
  const run = latestOnes(draft);
  const gapMs = ms - run.at(-1);
  const goesOn = gapMs >= 0 && gapMs <= NEW_RUN_OF_ONES_AFTER_MS;
  if (!goesOn) return addRepair(draft, { kind: 'ones', ones: [ms] });
  if (gapMs < BOUNCE_MS) return draft;
  return addRepair(
    { ...draft, repairs: draft.repairs.slice(0, -1) },
    { kind: 'ones', ones: [...run, ms] },
  );
};

/** "This is 1" in a link song, where it also begins "tap every 1". */
export const startOnes = (draft, ms) => tapOne(markOne(draft, ms), ms);

/** ½× or 2×. The taps are read again, unless a repair rests on their beats. */
export const scaleTempo = (draft, by) =>
  !draft.savedMap && draft.repairs.every(({ kind }) => kind === 'ones')
    ? { ...draft, scale: draft.scale * by }
    : addRepair(draft, { kind: 'tempo', by, oneMs: draft.oneMs ?? undefined });

/** Whether a change only lengthened a run of taps, which is undone as one. */
export const continuesRun = (before, after) =>
  [({ taps }) => taps, latestOnes].some(
    (runOf) =>
      runOf(before).length > 0 && runOf(after).length > runOf(before).length,
  );

/** When the user last pointed out a 1, or else the start of the song. */
export const lastHeardOneMs = ({ oneMs, repairs }) =>
  repairs.flatMap(({ ms, ones }) => ms ?? ones ?? []).at(-1) ?? oneMs ?? 0;

const REPAIRS = {
  oneThroughout: (map, { ms }) => withOneThroughout(map, ms),
  oneFrom: (map, { ms }) => withOneFrom(map, ms),
  pin: (map, { ms }) => withOnePinned(map, ms),
  start: (map, { ms }) => withStartAt(map, ms),
  countThrough: (map, { restartMs }) => withoutRestart(map, restartMs),
  moveOnes: (map, { by }) => withOnesMoved(map, by),
  swap: withOneAndFiveSwapped,
  halfBeat: (map, { by }) => withHalfBeat(map, by),
  shift: (map, { by }) => withBeatsShifted(map, by),
  tempo: (map, { by, oneMs }) => withTempoScaled(map, by, oneMs),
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
