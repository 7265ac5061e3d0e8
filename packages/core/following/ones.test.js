import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { makeSong, tapAlong } from '../../../test/support/madeSong.js';
import { beatsOffCount } from '../../../test/support/onCount.js';
import {
  BeatMapSchema,
  beatsBetween,
  steadyBeatMap,
  timeOfBeat,
} from '../beats/index.js';
import { clamp, range } from '../numbers/index.js';
import { finish } from '../slices/index.js';
import { fitLine, fitOnes, measureOnsets } from './index.js';

const { samples, sampleRate, beats } = makeSong({
  drift: 0.015,
  durationMs: 90_000,
});
const onsets = finish(measureOnsets(samples, sampleRate));
const followed = {
  bpm: 180,
  anchors: beats.map((ms, beat) => [beat, Math.round(ms)]),
  restarts: [],
};

const tapsOn = (some, options) =>
  tapAlong(
    some.map((beat) => beats[beat]),
    { count: some.length, ...options },
  );
const onesFrom = (from, count) => range(count).map((eight) => from + eight * 8);
const restartingAt = (restart) => (beat) =>
  ((beat < restart ? beat : beat - restart) % 8) + 1;

const markLink = (ones) =>
  fitOnes(
    fitLine({ taps: tapAlong(beats, { leadMs: 0 }), oneMs: beats[16] }),
    ones,
  );

test('missed 1s, a bounce and strays are forgiven, even a stray on the 5', () => {
  const ones = tapsOn(onesFrom(16, 32), { leadMs: 0 }).filter(
    (_, eight) => ![3, 11, 12].includes(eight),
  );
  const map = markLink([...ones, ones[5] + 60, ones[7] + 900, beats[164]]);
  assert.deepEqual(map.restarts, []);
  assert.deepEqual(beatsOffCount(map, beats), []);
});

test('jitter is smoothed away on a steady song', () => {
  const steady = range(600).map((beat) => 400 + beat * 321);
  const ones = tapAlong(steady, {
    every: 8,
    count: 75,
    leadMs: 0,
    spreadMs: 30,
  });
  const map = fitOnes(steadyBeatMap(186, 400), ones);
  assert.deepEqual(beatsOffCount(map, steady, { withinMs: 20 }), []);
  assert.ok(map.anchors.length < 10);
});

test('a four-beat phrase becomes a restart, even if its end went untapped', () => {
  for (const next of [100, 108]) {
    const map = markLink(
      tapsOn([...onesFrom(16, 11), ...onesFrom(next, 21)], { leadMs: 0 }),
    );
    assert.deepEqual(map.restarts, [100]);
    assert.deepEqual(
      beatsOffCount(map, beats, { countOf: restartingAt(100) }),
      [],
    );
  }
});

test('a sudden new tempo is not mistaken for short phrases', () => {
  const song = makeSong({ changes: [{ beat: 64, bpm: 205 }] });
  const ones = tapAlong(song.beats, { every: 8, count: 24, leadMs: 0 });
  const map = fitOnes(steadyBeatMap(180, 500), ones);
  assert.deepEqual(beatsOffCount(map, song.beats), []);
});

const beatsAt = (bpm, count, fromMs) =>
  range(count).map((beat) => fromMs + (beat * 60_000) / bpm);
const tapEveryOne = (song) =>
  tapAlong(song, { every: 8, count: song.length / 8, leadMs: 0 });

for (const [bpm, laterBpm] of [
  [120, 90],
  [100, 150],
  [190, 115],
  [96, 165],
]) {
  test(`the taps are followed from ${bpm} BPM to ${laterBpm}`, () => {
    const first = beatsAt(bpm, 161, 500);
    const song = [...first, ...beatsAt(laterBpm, 160, first.at(-1)).slice(1)];
    const map = fitOnes(steadyBeatMap(bpm, 500), tapEveryOne(song));
    assert.deepEqual(beatsOffCount(map, song), []);
  });
}

test('the taps are followed after a stop of any length', () => {
  for (const stopMs of [150, 450, 1150, 2450, 4100]) {
    const first = beatsAt(180, 161, 500);
    const rest = beatsAt(180, 160, first.pop() + stopMs);
    const ones = tapEveryOne([...first, ...rest]);
    const map = fitOnes(steadyBeatMap(180, 500), ones);
    assert.deepEqual(beatsOffCount(map, rest.slice(8)), [], `${stopMs} ms`);
  }
});

test('tapping every beat, 1 and 5, or every other 1 is no change of tempo', () => {
  const song = beatsAt(130, 241, 500);
  for (const every of [1, 4, 16]) {
    const taps = tapAlong(song, { every, count: 240 / every + 1, leadMs: 0 });
    const map = fitOnes(steadyBeatMap(130, 500), taps);
    assert.deepEqual(beatsOffCount(map, song), [], `every ${every}`);
  }
});

test('the count is right for the next eight after each of the first taps', () => {
  const ones = tapsOn(onesFrom(16, 4), { leadMs: 0 });
  for (const count of range(5)) {
    const soFar = beats.slice(0, 16 + 8 * count);
    assert.deepEqual(beatsOffCount(markLink(ones.slice(0, count)), soFar), []);
  }
});

test('a wrong count is repaired without moving a beat', () => {
  for (const count of [1, 2, 3]) {
    const map = fitOnes(
      followed,
      tapsOn(onesFrom(100, count), { leadMs: 80 }),
      { onsets },
    );
    assert.deepEqual(map, { ...followed, restarts: [100] });
  }
});

test('a slip is locked to the sound, and the old beats carry on mended', () => {
  for (const slip of [-1, -0.5, 0.5, 2]) {
    const anchors = beats.map((_, beat) => [
      beat,
      Math.round(
        timeOfBeat(followed, beat + slip * clamp((beat - 100) / 12, 0, 1)),
      ),
    ]);
    const map = fitOnes({ ...followed, anchors }, tapsOn(onesFrom(96, 4)), {
      onsets,
    });
    assert.deepEqual(map.anchors.slice(0, 96), anchors.slice(0, 96));
    assert.deepEqual(beatsOffCount(map, beats, { withinMs: 15 }), []);
  }
});

test('restarts outside the tapped stretch stay, and those inside it go', () => {
  const old = { ...followed, restarts: [20, 64, 68, 200] };
  const map = fitOnes(old, tapsOn(onesFrom(52, 5)), { onsets });
  assert.deepEqual(map.restarts, [20, 200]);
});

test('a 1 tapped before beat 0 becomes beat 0', () => {
  const map = fitOnes(steadyBeatMap(120, 9000), [2000, 6000, 10_000]);
  assert.equal(timeOfBeat(map, 0), 2000);
  assert.deepEqual(map.restarts, []);
});

test('any taps give a valid map that is unchanged before them', () => {
  const maps = [
    followed,
    { ...followed, restarts: [4, 99] },
    steadyBeatMap(60, 0),
    steadyBeatMap(220, 300),
  ];
  const anyGaps = fc.array(
    fc.oneof(fc.nat(400), fc.nat(4000), fc.nat(60_000)),
    { minLength: 1, maxLength: 25 },
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...maps),
      anyGaps,
      fc.constantFrom({}, { onsets }),
      (old, gaps, options) => {
        let tapMs = -500;
        const ones = gaps.map((gapMs) => (tapMs += gapMs));
        const map = fitOnes(old, ones, options);
        v.assert(BeatMapSchema, map);
        const before = beatsBetween(old, 0, ones[0]).slice(0, -2);
        assert.deepEqual(
          beatsOffCount(
            map,
            before.map(({ ms }) => ms),
            { withinMs: 1, countOf: (index) => before[index].count },
          ),
          [],
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
