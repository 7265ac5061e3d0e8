import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as v from 'valibot';
import { fileSong, linkSong } from '../../../test/support/songs.js';
import { positionAt, steadyBeatMap } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { mapStateOf, SongSchema } from '../songs/index.js';
import {
  addRepair,
  addTap,
  checkAdvice,
  chooseOther,
  chooseOwn,
  clearDoubt,
  draftFromProposal,
  draftOf,
  hasUnsavedWork,
  hearingAdvice,
  markedSong,
  markingOf,
  markOne,
  newDraft,
  pageAtTime,
  pageSpan,
} from './index.js';

// 120 BPM with a 1 at 0:01, 0:05 and so on, and a four-beat phrase at 0:41.
const PHRASE = { kind: 'shortPhrase', startMs: 41_000, endMs: 43_000 };
const STOP = { kind: 'stop', startMs: 17_000, endMs: 19_000 };
const SURE = {
  beatMap: { ...steadyBeatMap(120, 1000), restarts: [84] },
  oneStatus: 'sure',
  sureOf: { beat: true, bar: true, one: true },
  doubts: [STOP, PHRASE],
  tellingMs: 33_000,
  sections: [
    { name: 'intro', startCount: 0, endCount: 8 },
    { name: 'coro', startCount: 8, endCount: 15 },
  ],
};
const UNSURE = {
  ...SURE,
  oneStatus: 'unsure',
  sureOf: { ...SURE.sureOf, one: false },
};

const NEW_SONG = fileSong({ beatMap: null });
const TAPPED = range(8).reduce(
  (draft, tap) => addTap(draft, { ms: tap * 500, touchMs: tap * 500 }),
  newDraft(),
);

const save = (draft, analysis, song = NEW_SONG) =>
  v.parse(
    SongSchema,
    markedSong(song, markingOf(song, draft, analysis), randomUUID),
  );
const countAt = (song, ms) => positionAt(song, ms).count;
const namesOf = ({ sections }) => sections.map(({ name }) => name);
const confirmed = (draft) => ({ ...draft, isConfirmed: true });

test('"Hear it" and Save map a song, and claim no more than the sound does', () => {
  for (const proposal of [SURE, UNSURE]) {
    const song = save(draftFromProposal(proposal));
    assert.deepEqual(song.beatMap, proposal.beatMap);
    assert.deepEqual(namesOf(song), ['intro', 'coro']);
    assert.equal(song.oneStatus, proposal.oneStatus);
    assert.deepEqual(song.doubts, proposal.doubts);
  }
});

test('suggested sections can be declined, and never replace the user’s own', () => {
  const draft = draftFromProposal(SURE);
  assert.deepEqual(namesOf(save({ ...draft, keepsSuggestions: false })), []);
  const own = fileSong({ sections: [['presión', 2, 4]] });
  assert.deepEqual(markingOf(own, draft).suggestions, []);
  assert.deepEqual(namesOf(save(draft, {}, own)), ['presión']);
});

test('a song that is marked by taps gets no sections', () => {
  const song = save(markOne(TAPPED, 5000), { proposal: SURE, followed: SURE });
  assert.deepEqual([mapStateOf(song), song.oneStatus], ['beatsMarked', 'sure']);
});

test('taps that fit nothing in the sound still rule, and a sure proposal is offered beside them', () => {
  const draft = markOne(TAPPED, 5000);
  for (const [heard, oneStatus, verdict] of [
    [UNSURE, 'unchecked', 'unheard'],
    [SURE, 'disputed', 'differs'],
  ]) {
    const proposal = { ...heard, beatMap: steadyBeatMap(170, 0) };
    const analysis = { proposal, followed: null };
    const song = save(draft, analysis);
    assert.deepEqual([song.bpm, song.oneStatus], [120, oneStatus]);
    assert.equal(markingOf(NEW_SONG, draft, analysis).verdict, verdict);
  }
});

test('where 1 and 5 are in doubt, both are offered at the telling place', () => {
  const draft = draftFromProposal(UNSURE);
  const { question } = markingOf(NEW_SONG, draft);
  assert.deepEqual([question.kind, question.atMs], ['oneOrFive', 33_000]);
  const swapped = chooseOther(chooseOther(draft, question), question);
  assert.equal(countAt(save(swapped), 33_000), 5);
  assert.deepEqual(namesOf(save(swapped)), ['intro', 'coro']);
  assert.equal(save(swapped).oneStatus, 'unsure');
  assert.deepEqual(chooseOwn(swapped), draft);
  assert.equal(markingOf(NEW_SONG, draftFromProposal(SURE)).question, null);
});

test('a 1 pressed on the 8 is questioned, and saved as disputed if the dancer keeps it', () => {
  const followed = { ...UNSURE, beatMap: steadyBeatMap(120, 500), rival: SURE };
  const draft = markOne(TAPPED, 4500);
  const { question, blocker } = markingOf(NEW_SONG, draft, { followed });
  assert.deepEqual([question.kind, blocker], ['differs', null]);
  const kept = save(draft, { followed });
  assert.deepEqual([countAt(kept, 4500), kept.oneStatus], [1, 'disputed']);

  const other = chooseOther(draft, question);
  const taken = save(other, { followed });
  assert.deepEqual([countAt(taken, 5000), taken.oneStatus], [1, 'sure']);
  assert.equal(markingOf(NEW_SONG, other, { followed }).verdict, 'differs');
});

test('a saved map that slips partway is questioned where it differs', () => {
  const song = fileSong({ beatMap: steadyBeatMap(120, 1000) });
  const { question } = markingOf(song, draftOf(song), { proposal: SURE });
  assert.equal(question.kind, 'differs');
  assert.equal(countAt(song, question.atMs), 5);
});

test('a saved 1 that nothing had checked becomes sure only if the sound agrees', () => {
  const statusOf = (beatMap) => {
    const song = fileSong({ beatMap });
    return save(draftOf(song), { proposal: SURE }, song).oneStatus;
  };
  assert.equal(statusOf(SURE.beatMap), 'sure');
  assert.equal(statusOf(steadyBeatMap(120, 1250)), 'disputed');
});

test('a confirmed 1 is not questioned again, and stays confirmed until it is moved', () => {
  const song = fileSong({ oneStatus: 'confirmed' });
  const analysis = { proposal: SURE };
  assert.equal(markingOf(song, draftOf(song), analysis).question, null);
  const statusAfter = (repair) =>
    save(addRepair(draftOf(song), repair), analysis, song).oneStatus;
  assert.equal(statusAfter({ kind: 'shift', by: 10 }), 'confirmed');
  assert.equal(statusAfter({ kind: 'swap' }), 'disputed');
  const withdrawn = { ...draftOf(song), isConfirmed: false };
  assert.equal(save(withdrawn, {}, song).oneStatus, 'unchecked');
});

test('confirming the 1 is work to save, and clears no doubt', () => {
  const song = fileSong({ oneStatus: 'unsure', doubts: [STOP] });
  const draft = confirmed(draftOf(song));
  assert.equal(hasUnsavedWork(draftOf(song), song), false);
  assert.equal(hasUnsavedWork(draft, song), true);
  const { oneStatus, doubts } = save(draft, { proposal: SURE }, song);
  assert.deepEqual([oneStatus, doubts], ['confirmed', [STOP]]);
});

test('a doubt is kept until it has sounded right or been mended', () => {
  const draft = draftFromProposal(SURE);
  for (const [edited, doubts] of [
    [clearDoubt(draft, STOP), [PHRASE]],
    [addRepair(draft, { kind: 'oneFrom', ms: 20_000 }), [PHRASE]],
    [addRepair(draft, { kind: 'countThrough', restartMs: 43_000 }), [STOP]],
    [addRepair(draft, { kind: 'swap' }), [STOP, PHRASE]],
  ]) {
    assert.deepEqual(save(edited).doubts, doubts);
  }
});

test('1 and 5 can be swapped from a doubt on, and swapped back', () => {
  const JOIN = { kind: 'join', startMs: 39_000, endMs: 42_500 };
  const joined = { ...SURE, beatMap: { ...SURE.beatMap, restarts: [83] } };
  for (const [proposal, doubt, laterOneMs] of [
    [SURE, STOP, 25_000],
    [SURE, PHRASE, 51_000],
    [joined, JOIN, 50_500],
  ]) {
    const swap = (draft) => addRepair(draft, { kind: 'swapAt', doubt });
    const once = swap(draftFromProposal(proposal));
    const countsOf = (draft) =>
      [13_000, laterOneMs].map((ms) => countAt(save(draft), ms));
    assert.deepEqual(countsOf(once), [1, 5], doubt.kind);
    assert.deepEqual(countsOf(swap(once)), [1, 1], doubt.kind);
    assert.deepEqual(save(once).doubts, proposal.doubts);
  }
});

test('Save says what it lacks, and takes a 1 from a press, a yes or the sound', () => {
  const blockerOf = (draft, analysis) =>
    markingOf(linkSong({ beatMap: null }), draft, analysis).blocker;
  assert.equal(blockerOf(newDraft()), 'noBeats');
  assert.equal(blockerOf({ ...TAPPED, scale: 2 }), 'range');
  assert.equal(blockerOf(TAPPED), 'noOne');
  assert.equal(blockerOf(markOne(TAPPED, 4000)), null);
  assert.equal(blockerOf(confirmed(TAPPED)), null);
  assert.equal(markingOf(NEW_SONG, TAPPED, { followed: SURE }).blocker, null);
});

const adviceOn = (draft, analysis, song = NEW_SONG) =>
  [hearingAdvice, checkAdvice].map((advise) =>
    advise({ ...markingOf(song, draft, analysis), analysis }),
  );

test('Unocho says that it hears the 1 only when it is sure', () => {
  const heard = (proposal) =>
    adviceOn(draftFromProposal(proposal), { proposal })[0];
  assert.deepEqual([SURE, UNSURE].map(heard), ['one', 'beat']);
});

test('a tapped count is not called right before the sound has been heard, or if it cannot be', () => {
  const own = markOne(TAPPED, 1000);
  const problem = new Error('Undecodable');
  assert.deepEqual(adviceOn(own, { isBusy: true }), ['following', 'listening']);
  assert.deepEqual(adviceOn(own, { followed: SURE }), ['agrees', 'sure']);
  assert.deepEqual(adviceOn(own, { problem }), ['line', 'line']);
  assert.deepEqual(adviceOn(TAPPED, { problem }), ['nothing', 'noOne']);
  const saved = fileSong();
  assert.equal(adviceOn(draftOf(saved), { problem }, saved)[1], 'unread');
});

test('a page of beats turns on the 7', () => {
  const { beatMap } = SURE;
  assert.deepEqual(
    [3999, 4000].map((ms) => pageAtTime(beatMap, ms)),
    [0, 1],
  );
  assert.deepEqual(pageSpan(beatMap, 1), { fromMs: 3700, toMs: 8300 });
});
