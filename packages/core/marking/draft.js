import { BOUNCE_MS } from '../beats/index.js';

/*
 * A draft holds what the user did in Beat Marker, and no beats of its own.
 *
 * It starts from one of three things:
 * - `savedMap`, the song's stored beat map;
 * - `proposal`, what Unocho heard with no help;
 * - `taps`, in song time, with the `scale` that ½× and 2× gave them, the press
 *   of "This is 1" as `oneMs`, and the `latencyMs` that they were timed with.
 *
 * `repairs` follow in order. They name times in the song, so they still hold
 * when the followed beats replace the one tempo that stood in for them.
 *
 * The rest are answers given in Check: `isConfirmed` for the 1, `clearedMs` for
 * the start of each doubt that sounded right, and `keepsSuggestions`.
 */

export const FEWEST_TAPS = 8;

const NEW_RUN_AFTER_MS = 2500;
const NEW_RUN_OF_ONES_AFTER_MS = 30_000;
// A player's clock wavers by less than the first. More than the second is a seek.
const CLOCK_WAVER_MS = 20;
const CLOCK_JUMP_MS = 1000;
// More than the slowest beat, and less than the fastest bar.
const KEEPING_TIME_MS = 1080;

// These repairs leave every 1 on the beat that it was on.
const FINE_REPAIRS = ['shift', 'start'];

export const newDraft = (savedMap = null) => ({
  savedMap,
  proposal: null,
  taps: [],
  // A new run waits here until it is long enough to replace the beats.
  nextTaps: [],
  lastTouchMs: null,
  latencyMs: 0,
  scale: 1,
  oneMs: null,
  lastPressMs: null,
  repairs: [],
  isConfirmed: false,
  clearedMs: [],
  keepsSuggestions: true,
});

/** The draft that a song opens with. */
export const draftOf = ({ beatMap, oneStatus }) => ({
  ...newDraft(beatMap),
  isConfirmed: oneStatus === 'confirmed',
});

/** "Hear it": the draft that starts from what Unocho heard. */
export const draftFromProposal = (proposal) => ({ ...newDraft(), proposal });

export const isTapped = ({ taps }) => taps.length >= FEWEST_TAPS;

export const hasBeats = (draft) =>
  Boolean(draft.savedMap ?? draft.proposal) || isTapped(draft);

/** Whether the draft came with a 1, or the user has pressed, moved or confirmed one. */
export const hasOne = ({ savedMap, proposal, oneMs, repairs, isConfirmed }) =>
  Boolean(savedMap ?? proposal) ||
  oneMs !== null ||
  repairs.length > 0 ||
  isConfirmed;

export const hasMovedOnes = ({ repairs }) =>
  repairs.some(({ kind }) => !FINE_REPAIRS.includes(kind));

export const hasUnsavedWork = (draft, song) =>
  Boolean(draft.proposal) ||
  draft.taps.length > 1 ||
  draft.repairs.length + draft.clearedMs.length > 0 ||
  (Boolean(draft.savedMap) && draft.isConfirmed !== draftOf(song).isConfirmed);

const runWithTap = (run, ms, gapMs) => {
  const dueMs = run.at(-1) + gapMs;
  const offMs = Math.abs(ms - dueMs);
  const goesOn = gapMs <= NEW_RUN_AFTER_MS && offMs <= CLOCK_JUMP_MS;
  return goesOn ? [...run, offMs < CLOCK_WAVER_MS ? dueMs : ms] : [ms];
};

/**
 * A tap on the pad, at `ms` in the song and `touchMs` on the device's clock.
 * Beats are only ever replaced by a whole new run, so a stray tap costs nothing.
 */
export const addTap = (draft, { ms, touchMs, latencyMs = 0 }) => {
  const gapMs = touchMs - (draft.lastTouchMs ?? -Infinity);
  if (gapMs < BOUNCE_MS) return draft;
  const hasNext = draft.nextTaps.length > 0;
  const run = runWithTap(hasNext ? draft.nextTaps : draft.taps, ms, gapMs);
  const touched = { ...draft, lastTouchMs: touchMs };
  if (run.length > 1 && !hasNext) return { ...touched, taps: run };
  return hasBeats(draft) && run.length < FEWEST_TAPS
    ? { ...touched, nextTaps: run }
    : { ...newDraft(), taps: run, lastTouchMs: touchMs, latencyMs };
};

/** `repair` is `{ kind }`, with the `ms` or the `by` that its kind takes. */
export const addRepair = (draft, repair) => ({
  ...draft,
  repairs: [...draft.repairs, repair],
  isConfirmed: draft.isConfirmed && FINE_REPAIRS.includes(repair.kind),
});

/** "This is 1", for the whole song. */
export const markOne = (draft, ms) =>
  hasOne(draft)
    ? addRepair(draft, { kind: 'oneThroughout', ms })
    : { ...draft, oneMs: ms };

/**
 * `markOne` for a press to music. A finger that goes on keeping time moves
 * nothing. The first press is placed by the sound, and later ones by `lateMs`,
 * the delay that the sound found in the taps.
 */
export const pressOne = (draft, ms, lateMs = 0) => {
  const gapMs = ms - (draft.lastPressMs ?? -Infinity);
  const isKeepingTime = gapMs >= 0 && gapMs < KEEPING_TIME_MS;
  const meantMs = hasOne(draft) ? ms - lateMs : ms;
  return {
    ...(isKeepingTime ? draft : markOne(draft, meantMs)),
    lastPressMs: ms,
  };
};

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

// Whether 1 and 5 have been swapped since the 1 was last put on a beat.
const isSwapped = ({ repairs }) =>
  repairs.reduce((swapped, { kind }) => {
    if (kind === 'swap') return !swapped;
    return swapped && [...FINE_REPAIRS, 'halfBeat'].includes(kind);
  }, false);

/** ½× or 2×. The taps are read again, unless a repair rests on their beats. */
export const scaleTempo = (draft, by) => {
  if (isTapped(draft) && draft.repairs.every(({ kind }) => kind === 'ones')) {
    return { ...draft, scale: draft.scale * by, isConfirmed: false };
  }
  const oneMs = draft.oneMs ?? undefined;
  const scaled = addRepair(draft, { kind: 'tempo', by, oneMs });
  // Four slow beats are a whole eight of the fast ones, which would undo a swap.
  return by > 1 && isSwapped(draft)
    ? addRepair(scaled, { kind: 'swap' })
    : scaled;
};

const isLonger = (before, after) =>
  before.length > 0 && after.length > before.length;

/** Whether a change only carried on a run of touches, which is undone as one. */
export const continuesRun = (before, after) => {
  if (after.lastTouchMs !== before.lastTouchMs) {
    const runOf = ({ taps, nextTaps }) => (nextTaps.length ? nextTaps : taps);
    return isLonger(runOf(before), runOf(after));
  }
  const wasKeepingTime =
    after.lastPressMs !== before.lastPressMs &&
    after.oneMs === before.oneMs &&
    after.repairs === before.repairs;
  return wasKeepingTime || isLonger(latestOnes(before), latestOnes(after));
};

/** When the user last pointed out a 1, or else the start of the song. */
export const lastHeardOneMs = ({ oneMs, repairs }) =>
  repairs.flatMap(({ ms, ones }) => ms ?? ones ?? []).at(-1) ?? oneMs ?? 0;
