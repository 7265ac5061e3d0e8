import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { linkSong } from '../../../test/support/songs.js';
import {
  beatAtTime,
  beatsBetween,
  positionAt,
  steadyBeatMap,
} from '../beats/index.js';
import { fitLine, readTaps } from '../following/index.js';
import { gapsOf, range, seededRandom } from '../numbers/index.js';
import { SongSchema } from '../songs/index.js';
import {
  addRepair,
  addTap,
  applyRepairs,
  continuesRun,
  displacedSections,
  hasBeats,
  hasOne,
  lastHeardOneMs,
  latestOnes,
  markOne,
  newDraft,
  pressOne,
  scaleTempo,
  shortPhrases,
  startOnes,
  tapOne,
  tempoCurve,
  tempoHint,
  withNewBeats,
} from './index.js';

const tap = (draft, ms) => addTap(draft, { ms, touchMs: ms + 70_000 });
const tapped = (times) => times.reduce(tap, newDraft());
const evenly = (taps, gapMs) => range(taps).map((at) => 1000 + at * gapMs);
const mapOf = (draft) => applyRepairs(fitLine(draft), draft.repairs);
const countAt = (beatMap, ms) => positionAt({ beatMap }, ms + 20).count;

test('it takes eight taps and a 1, and a bounce is not a tap', () => {
  const seven = tapped(evenly(7, 500));
  assert.equal(hasBeats(tap(seven, 4040)), false);
  const eight = tap(seven, 4500);
  assert.deepEqual([hasBeats(eight), hasOne(eight)], [true, false]);
  assert.equal(hasOne(markOne(eight, 5000)), true);
});

test('a tap after more than 2.5 s starts a new run, which replaces the taps only once it is whole', () => {
  const draft = tapped(evenly(8, 500));
  assert.equal(tap(draft, 7000).taps.length, 9);
  const next = range(8).map((at) => 7001 + at * 400);
  assert.deepEqual(next.slice(0, 7).reduce(tap, draft).taps, draft.taps);
  assert.deepEqual(next.reduce(tap, markOne(draft, 5000)), tapped(next));
  assert.deepEqual(tap(tapped([1000, 1500]), 7001).taps, [7001]);
});

test('waiting for the 1 erases nothing, even with a press on the pad', () => {
  const draft = tapped(evenly(8, 500));
  assert.deepEqual(markOne(tap(draft, 56_000), 60_000).taps, draft.taps);
});

test('a stray tap leaves a saved map and its repairs alone', () => {
  const draft = addRepair(newDraft(steadyBeatMap(120, 0)), { kind: 'swap' });
  const { savedMap, repairs } = tap(draft, 1000);
  assert.deepEqual([savedMap, repairs], [draft.savedMap, draft.repairs]);
});

test('a finger that keeps time after "This is 1" leaves the 1, and a later press moves it', () => {
  const presses = [5000, 5500, 6000, 6500];
  const draft = presses.reduce(
    (made, ms) => pressOne(made, ms),
    tapped(evenly(8, 500)),
  );
  assert.equal(countAt(mapOf(draft), 5000), 1);
  assert.equal(continuesRun(draft, pressOne(draft, 7000)), true);
  assert.equal(countAt(mapOf(pressOne(draft, 9500)), 9500), 1);
  assert.equal(countAt(mapOf(pressOne(draft, 9800, 300)), 9500), 1);
});

test('on a half-tempo map with the 1 on the 5, Swap and 2× repair both in either order', () => {
  const swap = (draft) => addRepair(draft, { kind: 'swap' });
  const nudge = (draft) => addRepair(draft, { kind: 'shift', by: 10 });
  const double = (draft) => scaleTempo(draft, 2);
  const halve = (draft) => scaleTempo(draft, 0.5);
  const slow = steadyBeatMap(75, 1600);
  for (const [edits, count] of [
    [[swap, double], 1],
    [[double, swap], 1],
    [[swap, nudge, double], 1],
    [[swap, double, halve, double], 1],
    [[swap, swap, double], 5],
  ]) {
    const draft = edits.reduce((made, edit) => edit(made), newDraft(slow));
    const map = applyRepairs(slow, draft.repairs);
    assert.deepEqual([map.bpm, countAt(map, 32_000)], [150, count]);
  }
});

test('a seek between two taps starts a new run', () => {
  const draft = addTap(tapped([1000, 1500]), { ms: 40_000, touchMs: 72_000 });
  assert.deepEqual(draft.taps, [40_000]);
});

test("a wavering player does not change the finger's tempo", () => {
  const draft = evenly(8, 500).reduce(
    (made, touchMs, at) => addTap(made, { ms: touchMs + 2 * at, touchMs }),
    newDraft(),
  );
  assert.equal(readTaps(draft.taps).bpm, 120);
});

test('a 180 BPM salsa tapped on 1-3-5-7 reads 90.0, with a hint, until 2× is pressed', () => {
  const draft = markOne(tapped(evenly(8, 2000 / 3)), 1000);
  assert.equal(mapOf(draft).bpm, 90);
  assert.equal(tempoHint('salsa', 90), 'double');
  const doubled = mapOf(scaleTempo(draft, 2));
  assert.equal(doubled.bpm, 180);
  assert.deepEqual(
    draft.taps.map((ms) => countAt(doubled, ms)),
    [1, 3, 5, 7, 1, 3, 5, 7],
  );
});

test('the hint knows the tempos of each dance', () => {
  for (const [dance, bpm, hint] of [
    ['salsa', 180, null],
    ['salsa', 120, null],
    ['salsa', 360, 'half'],
    ['bachata', 64, 'double'],
    ['bachata', 256, 'half'],
    ['merengue', 70, 'double'],
    ['merengue', 150, null],
    ['kizomba', 90, null],
    ['kizomba', 180, 'half'],
    ['rumba', 100, 'double'],
  ]) {
    assert.equal(tempoHint(dance, bpm), hint, `${dance} at ${bpm}`);
  }
});

test('someone who taps as they step, leaving out 4 and 8, gets the right map', () => {
  const steps = evenly(16, 400).filter((_, beat) => beat % 4 !== 3);
  const map = mapOf(markOne(tapped(steps), 7400));
  assert.equal(map.bpm, 150);
  assert.deepEqual(
    steps.slice(0, 6).map((ms) => countAt(map, ms)),
    [1, 2, 3, 5, 6, 7],
  );
});

test('a run of taps is one step to undo, and so is a run of 1s', () => {
  const draft = tapped(evenly(8, 500));
  assert.equal(continuesRun(draft, tap(draft, 5000)), true);
  const next = tap(draft, 9000);
  assert.equal(continuesRun(draft, next), false);
  assert.equal(continuesRun(next, tap(next, 9500)), true);
  const first = startOnes(draft, 5000);
  assert.equal(continuesRun(draft, first), false);
  assert.equal(continuesRun(first, tapOne(first, 9000)), true);
});

test('the first tapped 1 is the song’s, and going back starts another run', () => {
  const draft = [9000, 9030].reduce(
    tapOne,
    startOnes(tapped(evenly(8, 500)), 5000),
  );
  assert.equal(draft.oneMs, 5000);
  assert.deepEqual(latestOnes(draft), [5000, 9000]);
  assert.equal(lastHeardOneMs(draft), 9000);
  assert.deepEqual(latestOnes(tapOne(draft, 1000)), [1000]);
});

test('repairs made on the tapped line hold on the followed beats', () => {
  const { repairs } = addRepair(newDraft(), { kind: 'oneFrom', ms: 62_000 });
  for (const map of [steadyBeatMap(120, 0), steadyBeatMap(150, 0)]) {
    assert.equal(countAt(applyRepairs(map, repairs), 62_000), 1);
  }
});

test('the tempo curve follows the band', () => {
  const anchors = [
    [0, 0],
    [20, 10_000],
    [45, 20_000],
  ];
  assert.deepEqual(tempoCurve({ anchors }, 20_000, 4), [120, 120, 150, 150]);
});

const SONG_MS = 200_000;

const drawRepair = (random, map) => {
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  // Half of them crowd the opening bars, where they run into each other.
  const ms = random() * pick([6000, SONG_MS]);
  const gapMs = pick([150, 1300, 2700, 4000]);
  return pick([
    { kind: pick(['oneThroughout', 'oneFrom', 'start']), ms },
    { kind: 'oneFrom', ms },
    { kind: 'pin', ms },
    { kind: 'moveOnes', by: pick([-1, 1]) },
    { kind: 'swap' },
    { kind: 'swapAt', doubt: { startMs: ms, endMs: ms + gapMs } },
    {
      kind: 'countThrough',
      restartMs: pick(shortPhrases(map))?.restartMs ?? ms,
    },
    { kind: 'halfBeat', by: pick([-1, 1]) },
    { kind: 'shift', by: pick([-10, 10]) },
    { kind: 'tempo', by: pick([0.5, 2]), oneMs: ms },
    {
      kind: 'ones',
      ones: range(pick([1, 2, 6])).map(
        (at) => ms + (at + random() / 4) * gapMs,
      ),
    },
  ]);
};

test('any run of repairs leaves a song that can be saved and counted', () => {
  for (const seed of range(120)) {
    const random = seededRandom(seed);
    const song = linkSong({
      beatMap: steadyBeatMap(60 + Math.round(random() * 160), random() * 3000),
      sections: range(5).map((at) => ['coro', at * 3, at * 3 + 1 + (at % 3)]),
    });
    const repairs = [];
    for (const step of range(25)) {
      repairs.push(drawRepair(random, applyRepairs(song.beatMap, repairs)));
      const where = `seed ${seed}, step ${step}: ${repairs.at(-1).kind}`;
      const map = applyRepairs(song.beatMap, repairs);
      const saved = withNewBeats(song, map);
      assert.ok(v.is(SongSchema, saved), where);

      const beats = beatsBetween(map, 0, SONG_MS);
      const isValid = ({ beat, ms, count }) =>
        count >= 1 && count <= 8 && beatAtTime(map, ms) === beat;
      assert.ok(beats.every(isValid), where);
      assert.ok(Math.min(...gapsOf(beats.map(({ ms }) => ms))) > 0, where);

      const edges = saved.sections.flatMap((each) => [
        each.startCount,
        each.endCount,
      ]);
      const { removed } = displacedSections(song, map);
      assert.equal(saved.sections.length + removed.length, 5, where);
      assert.ok(
        gapsOf(edges).every((eights, at) => eights >= (at % 2 ? 0 : 1)),
        where,
      );
    }
  }
});
