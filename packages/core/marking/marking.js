import { isTempoInRange } from '../beats/index.js';
import { fitLine, readTaps } from '../following/index.js';
import { colorSections } from '../sections/index.js';
import { withSections } from '../songs/index.js';
import { openDoubts } from './doubts.js';
import { hasMovedOnes, hasOne, isTapped } from './draft.js';
import { agreesWith, chooseOwn, questionAbout } from './question.js';
import { applyRepairs } from './repairs.js';
import { carrySections, withNewBeats } from './sections.js';
import { tappedSpansAfter } from './tappedSpans.js';
import { scaledBpm } from './tempo.js';

// The same taps must give the very same map, or every repair is made again.
const lines = new WeakMap();

const lineOf = ({ taps, oneMs, scale }) => {
  const known = lines.get(taps);
  if (known?.oneMs === oneMs && known.scale === scale) return known.line;
  const line = fitLine({ taps, oneMs, scale });
  lines.set(taps, { oneMs, scale, line });
  return line;
};

const firstMapOf = (draft, followed) =>
  isTapped(draft)
    ? (followed?.beatMap ?? lineOf(draft))
    : (draft.savedMap ?? draft.proposal?.beatMap ?? null);

// What the sound says, at the tapped tempo if there is one. Taps that fit no
// pulse are only held against a proposal that is sure.
const hearingFor = (draft, { proposal, followed }) => {
  if (!isTapped(draft)) return draft.proposal ?? proposal;
  if (followed === null) return proposal?.sureOf.one ? proposal : null;
  return followed?.rival ?? followed;
};

// The stored status holds until the 1 is moved or its confirmation is taken back.
const savedStatusOf = ({ oneStatus }, draft) =>
  draft.savedMap &&
  !hasMovedOnes(draft) &&
  (oneStatus !== 'confirmed' || draft.isConfirmed)
    ? oneStatus
    : 'unchecked';

const verdictOn = ({ sureOf }, question) => {
  if (sureOf.bar) return question?.kind ?? 'sure';
  return sureOf.beat ? 'unsureOfOne' : 'unsureOfBeat';
};

const heardStatusOf = (hearing, beatMap, endMs) => {
  if (agreesWith(hearing, beatMap, endMs)) return hearing.oneStatus;
  const differs = questionAbout(hearing, beatMap, endMs)?.kind === 'differs';
  return differs ? 'disputed' : 'unsure';
};

// How far the 1 can be trusted. `ownMap` is the count before the question.
const judgeOne = (song, draft, hearing, { beatMap, ownMap }) => {
  const saved = savedStatusOf(song, draft);
  const isSettled = saved === 'confirmed' || saved === 'sure';
  if (isSettled || !hearing) {
    const verdict = isSettled ? saved : 'unheard';
    return { oneStatus: saved, verdict, question: null };
  }
  const question = questionAbout(hearing, ownMap, song.durationMs);
  return {
    oneStatus: heardStatusOf(hearing, beatMap, song.durationMs),
    verdict: verdictOn(hearing, question),
    question,
  };
};

const doubtsOf = (song, draft, hearing) => {
  const chosen = draft.repairs.findLast(({ kind }) => kind === 'heard');
  // A map that nothing has ever listened to has no doubts of its own yet.
  const hasOwn = draft.savedMap && (song.oneStatus !== 'unchecked' || !hearing);
  return (chosen?.hearing ?? (hasOwn ? song : hearing))?.doubts ?? [];
};

const suggestionsFor = (song, { proposal }, beatMap) =>
  proposal && !song.sections.length
    ? colorSections(
        carrySections(proposal, beatMap).map((section, index) => ({
          ...section,
          id: `suggested-${index}`,
        })),
      )
    : [];

/**
 * A marking is what a draft comes to, given an analysis of the song's sound:
 * `{ onsets, proposal, followed }`, as far as it has come. `followed` is null
 * once it is known that no pulse fits the taps. A marking holds
 * - the `draft` itself;
 * - `bpm` and `isSteady`, from the second tap on;
 * - `beatMap`, or null while the draft has no beats;
 * - `oneStatus` and `doubts`, as Save would store them;
 * - `verdict` and `question`, which Check says and asks about the 1;
 * - `suggestions`, the sections that a proposal offers a song that has none;
 * - `sections`, the song's own on the new beats, or the suggestions if kept;
 * - `blocker`, why it cannot be saved: 'noBeats', 'range', 'noOne' or null.
 */
export const markingOf = (song, draft, analysis = {}) => {
  const reading = readTaps(draft.taps);
  const firstMap = firstMapOf(draft, analysis.followed);
  const mapOf = ({ repairs }) =>
    firstMap && applyRepairs(firstMap, repairs, analysis.onsets);
  const beatMap = mapOf(draft);
  const bpm = beatMap?.bpm ?? (reading && scaledBpm(reading.bpm, draft.scale));
  const beats = { draft, beatMap, bpm, isSteady: reading?.isSteady };
  const range = bpm && !isTempoInRange(bpm) ? 'range' : null;
  if (!beatMap) return { ...beats, blocker: range ?? 'noBeats' };

  const hearing = hearingFor(draft, analysis);
  const ownMap = mapOf(chooseOwn(draft));
  const suggestions = suggestionsFor(song, draft, beatMap);
  const areKept = draft.keepsSuggestions && suggestions.length > 0;
  return {
    ...beats,
    ...judgeOne(song, draft, hearing, { beatMap, ownMap }),
    ...(draft.isConfirmed && { oneStatus: 'confirmed' }),
    doubts: openDoubts(doubtsOf(song, draft, hearing), draft, beatMap),
    suggestions,
    sections: areKept ? suggestions : carrySections(song, beatMap),
    blocker: range ?? (hasOne(draft) || analysis.followed ? null : 'noOne'),
  };
};

/** What Save stores. Suggested sections never replace the song's own. */
export const markedSong = (song, marking, newId) => {
  const { draft, beatMap, oneStatus, doubts, suggestions } = marking;
  const marked = {
    ...withNewBeats(song, beatMap),
    oneStatus,
    doubts,
    tappedSpans: tappedSpansAfter(song, marking),
  };
  return draft.keepsSuggestions && !song.sections.length
    ? withSections(
        marked,
        suggestions.map((section) => ({ ...section, id: newId() })),
      )
    : marked;
};
