import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  beatAtTime,
  BeatMapSchema,
  beatOfEight,
  beatsBetween,
  countOfBeat,
  eightOfBeat,
  nearestEight,
  positionAt,
  steadyBeatMap,
  timeOfBeat,
} from './index.js';

const steady = steadyBeatMap(120, 1000);

const anyBeatMap = fc
  .record({
    bpm: fc.integer({ min: 60, max: 220 }),
    firstMs: fc.integer({ min: 0, max: 20_000 }),
    stretches: fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 64 }),
        fc.double({ min: 250, max: 1100, noNaN: true }),
      ),
    ),
    restarts: fc.uniqueArray(fc.integer({ min: 1, max: 400 })),
  })
  .map(({ bpm, firstMs, stretches, restarts }) => {
    const anchors = [[0, firstMs]];
    for (const [beats, beatMs] of stretches) {
      const [beat, ms] = anchors.at(-1);
      anchors.push([beat + beats, Math.round(ms + beats * beatMs)]);
    }
    return { bpm, anchors, restarts: restarts.sort((a, b) => a - b) };
  });

const forAnyBeat = (check) =>
  fc.assert(
    fc.property(anyBeatMap, fc.integer({ min: -40, max: 900 }), check),
    {
      seed: 8,
      numRuns: 2000,
    },
  );

test('one anchor gives firstBeatMs + k × 60000 / bpm and (k mod 8) + 1', () => {
  for (let k = 0; k < 40; k++) {
    assert.equal(timeOfBeat(steady, k), 1000 + k * 500);
    assert.equal(countOfBeat(steady, k), (k % 8) + 1);
  }
});

test('a beat converts to its time and back', () =>
  forAnyBeat((map, beat) => beatAtTime(map, timeOfBeat(map, beat)) === beat));

test('beats always increase', () =>
  forAnyBeat((map, beat) => timeOfBeat(map, beat + 1) > timeOfBeat(map, beat)));

test('a count is 1 to 8, and is 1 or follows the count before it', () =>
  forAnyBeat((map, beat) => {
    const count = countOfBeat(map, beat);
    assert.ok(count >= 1 && count <= 8);
    assert.ok(count === 1 || count === countOfBeat(map, beat - 1) + 1);
  }));

test('every beat is its count away from the 1 of its eight', () =>
  forAnyBeat(
    (map, beat) =>
      beatOfEight(map, eightOfBeat(map, beat)) + countOfBeat(map, beat) ===
      beat + 1,
  ));

test('the count runs back through a pickup', () => {
  assert.deepEqual(
    beatsBetween(steady, 0, 2000).map(({ count }) => count),
    [7, 8, 1, 2],
  );
});

test('a four-beat phrase restarts the count and is announced an eight ahead', () => {
  const beatMap = { ...steady, restarts: [20] };
  const at = (beat) => positionAt({ beatMap }, timeOfBeat(beatMap, beat));
  assert.deepEqual(
    [15, 16, 19, 20, 27, 28].map((beat) => at(beat).count),
    [8, 1, 4, 1, 8, 1],
  );
  assert.equal(at(7).shortPhrase, null);
  assert.deepEqual(at(8).shortPhrase, { counts: 4, inCounts: 8 });
  assert.deepEqual(at(18).shortPhrase, { counts: 4, inCounts: 0 });
  assert.equal(at(20).shortPhrase, null);
});

test('the next section is counted down in beats, in gaps too', () => {
  const song = {
    beatMap: steady,
    sections: [
      { name: 'intro', startCount: 0, endCount: 1 },
      { name: 'presión', startCount: 4, endCount: 6 },
    ],
  };
  const at = (beat) => positionAt(song, timeOfBeat(steady, beat));
  assert.equal(at(7).section.name, 'intro');
  assert.equal(at(16).section, null);
  assert.equal(at(16).next.inCounts, 16);
  assert.equal(at(31).next.inCounts, 1);
  assert.equal(at(32).section.name, 'presión');
  assert.equal(at(32).next, null);
  assert.equal(at(48).section, null);
});

test('halfway between two 1s, the nearest is the later', () => {
  assert.equal(nearestEight(steady, 2999), 0);
  assert.equal(nearestEight(steady, 3000), 1);
});

test('the schema takes every ordered map and no other', () => {
  forAnyBeat((map) => v.is(BeatMapSchema, map));
  const backwards = [
    [0, 900],
    [8, 100],
  ];
  for (const fault of [
    { anchors: [] },
    { anchors: backwards },
    { anchors: [[0.5, 0]] },
    { restarts: [12, 4] },
    { restarts: [0] },
    { bpm: 50 },
  ]) {
    assert.equal(v.is(BeatMapSchema, { ...steady, ...fault }), false);
  }
});
