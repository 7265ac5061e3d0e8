import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { makeSong, tapAlong } from '../../../test/support/madeSong.js';
import { beatsOffCount } from '../../../test/support/onCount.js';
import { BeatMapSchema, timeOfBeat } from '../beats/index.js';
import { danceOf } from '../dances/index.js';
import { gapsOf, range, seededRandom, wrap } from '../numbers/index.js';
import { finish } from '../slices/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';
import { followTaps, measureFeatures, proposeMap } from './index.js';

const dance = danceOf('salsa');
const featuresOf = ({ samples }) => finish(measureFeatures(samples));

const follow = (song, marks, proposal = null) => {
  const taps = tapAlong(song.beats, { from: 8 });
  const all = { taps, oneMs: song.beats[24] - 40, ...marks };
  return finish(followTaps(featuresOf(song), all, { dance, proposal }));
};

const assertFollows = ({ beatMap }, beats, withinMs = 15) => {
  v.assert(BeatMapSchema, beatMap);
  assert.deepEqual(beatsOffCount(beatMap, beats, { withinMs }), []);
};

const doubtAt = ({ doubts }, ms) =>
  doubts.find(({ startMs, endMs }) => startMs <= ms && ms <= endMs)?.kind;

const live = makeSong({ drift: 0.03, looseMs: 8, durationMs: 90_000 });

test('a drifting band is followed both ways, from eight taps anywhere', () => {
  for (const from of [0, 45, 131, 255]) {
    const taps = tapAlong(live.beats, { from, count: 8, seed: from });
    const followed = follow(live, { taps, oneMs: live.beats[160] - 70 });
    assertFollows(followed, live.beats);
    assert.deepEqual(followed.doubts, []);
  }
});

test('early, late, sloppy and stepping tappers get the same beats', () => {
  for (const taps of [
    tapAlong(live.beats, { leadMs: 100 }),
    tapAlong(live.beats, { leadMs: -25 }),
    tapAlong(live.beats, { spreadMs: 45 }),
    tapAlong(live.beats).filter((_, tap) => tap % 4 !== 3),
    tapAlong(live.beats, { count: 150 }),
  ]) {
    assertFollows(follow(live, { taps }), live.beats);
  }
});

test('a steady song needs few anchors, and starts at its first 1', () => {
  for (const firstBeatMs of [0, 7000]) {
    const song = makeSong({ firstBeatMs });
    const { beatMap, doubts } = follow(song);
    assertFollows({ beatMap }, song.beats, 5);
    assert.ok(beatMap.anchors.length <= 4);
    assert.ok(beatMap.anchors.flat().every(Number.isInteger));
    assert.ok(Math.abs(timeOfBeat(beatMap, 0) - firstBeatMs) <= 5);
    assert.deepEqual(doubts, []);
  }
});

test('any tempo and loudness will do', () => {
  for (const [bpm, gain] of [
    [62, 1],
    [128, 1],
    [218, 0.01],
  ]) {
    const song = makeSong({ bpm, drift: 0.02, durationMs: 40_000 });
    const samples = song.samples.map((sample) => sample * gain);
    assertFollows(follow({ ...song, samples }), song.beats);
  }
});

test('the count goes on through breaks, and each is reported', () => {
  const breaks = [
    { beat: 48, beats: 4 },
    { beat: 81, beats: 7 },
    { beat: 120, beats: 16 },
  ];
  const song = makeSong({ breaks, drift: 0.02, looseMs: 6 });
  const followed = follow(song);
  assertFollows(followed, song.beats, 40);
  assert.deepEqual(
    breaks.map(({ beat }) => doubtAt(followed, song.beats[beat + 2])),
    ['stop', 'stop', 'stop'],
  );
});

test('a sudden new tempo is followed, and reported', () => {
  for (const bpm of [155, 185, 200]) {
    const song = makeSong({ bpm: 170, changes: [{ beat: 80, bpm }] });
    const followed = follow(song);
    assertFollows(followed, song.beats, 40);
    assert.equal(doubtAt(followed, song.beats[80]), 'tempo');
  }
});

test('a passage drowned in noise is crossed, and reported', () => {
  const random = seededRandom(1);
  const samples = live.samples.map((sample, index) =>
    Math.abs(index / MONO_RATE_HZ - 45) < 4
      ? 0.02 * sample + 0.3 * (random() - 0.5)
      : sample,
  );
  const followed = follow({ ...live, samples });
  const lost = beatsOffCount(followed.beatMap, live.beats);
  assert.ok(lost.every((beat) => Math.abs(live.beats[beat] - 45_000) < 4000));
  assert.ok(doubtAt(followed, 45_000));
});

describe('with a confident proposal', () => {
  const form = [
    ['verse', 16],
    ['chorus', 8],
    ['verse', 8],
    ['mambo', 8],
    ['chorus', 16],
  ];
  const song = makeSong({ form, bpm: 160, durationMs: 84_000, looseMs: 6 });
  const { beats } = song;
  const proposal = finish(proposeMap(featuresOf(song), dance));
  const marksLateBy = (delayMs, pressedBeat = 24, reactionMs = 0) => ({
    taps: tapAlong(beats, { from: 5 }).map((ms) => ms + delayMs),
    oneMs: beats[pressedBeat] - 30 + delayMs + reactionMs,
  });

  test('late headphones give the right count, and their delay is reported', () => {
    for (const delayMs of [120, 190, 280]) {
      const followed = follow(song, marksLateBy(delayMs), proposal);
      assertFollows(followed, beats);
      assert.ok(Math.abs(followed.tapDelayMs - delayMs) < 20);
      assert.equal(followed.rival, null);
      assert.equal(followed.oneStatus, 'sure');
    }
    assert.equal(follow(song, marksLateBy(0), proposal).tapDelayMs, null);
  });

  test('a press that reacts to the 1 still means that 1', () => {
    for (const delayMs of [0, 200]) {
      assertFollows(
        follow(song, marksLateBy(delayMs, 24, 220), proposal),
        beats,
      );
    }
  });

  test('a 1 pressed on another count wins, with the heard 1 as its rival', () => {
    for (const count of [3, 4, 5, 6, 7, 8]) {
      const followed = follow(song, marksLateBy(0, 23 + count), proposal);
      const countOf = (beat) => wrap(beat - count + 1, 8) + 1;
      assert.deepEqual(
        beatsOffCount(followed.beatMap, beats, { countOf }),
        [],
        `count ${count}`,
      );
      assert.equal(followed.oneStatus, 'unsure');
      assertFollows(followed.rival, beats);
    }
  });

  test('taps at two thirds of the tempo fit nothing, and half is never sure', () => {
    const tapsEvery = (gapMs) => ({
      taps: range(16).map((tap) => beats[16] + tap * gapMs),
    });
    assert.equal(follow(song, tapsEvery(562.5), proposal), null);
    const { sureOf, rival, tapDelayMs } = follow(
      song,
      tapsEvery(750),
      proposal,
    );
    assert.deepEqual([sureOf.beat, rival, tapDelayMs], [false, null, null]);
  });

  test('with no press the sound picks the 1, and the taps still give the BPM', () => {
    const taps = range(16).map((tap) => beats[3] + tap * 380);
    const followed = follow(song, { taps, oneMs: null }, proposal);
    assertFollows(followed, beats);
    assert.equal(followed.beatMap.bpm, 157.9);
  });
});

test('taps on 1-3-5-7 give half the tempo, until 2× is pressed', () => {
  const song = makeSong();
  const odd = song.beats.filter((_, beat) => beat % 2 === 0);
  const marks = { taps: odd.slice(8, 20), oneMs: odd[8] };
  assert.equal(follow(song, marks).beatMap.bpm, 90);
  assertFollows(follow(song, marks), odd);
  assert.equal(follow(song, { ...marks, scale: 2 }).beatMap.bpm, 180);
  assertFollows(follow(song, { ...marks, scale: 2 }), song.beats);
  assertFollows(follow(song, { oneMs: odd[16], scale: 0.5 }), odd);
});

test('silence, noise, a drone and random knocks have no pulse', () => {
  const random = seededRandom(1);
  const tone = (hz, index) =>
    0.3 * Math.sin((2 * Math.PI * hz * index) / MONO_RATE_HZ);
  let knock = 0;
  for (const sampleAt of [
    () => 0,
    () => random() - 0.5,
    (_, index) => tone(55, index),
    (_, index) => tone(220, index) + tone(330, index),
    () => (knock = random() < 0.0005 ? 1 : knock * 0.99) * (random() - 0.5),
  ]) {
    assert.equal(
      follow({ ...live, samples: live.samples.map(sampleAt) }),
      null,
    );
  }
  assert.equal(follow({ ...live, samples: new Float32Array(0) }), null);
});

test('taps that fit nothing in the song give no map', () => {
  for (const [fromMs, gapMs] of [
    [5000, 290],
    [5000, 385],
    [5000, 5000],
    [200_000, 333],
  ]) {
    const taps = range(16).map((tap) => fromMs + tap * gapMs);
    assert.equal(follow(live, { taps }), null);
  }
});

test('any taps give a valid map or none', () => {
  const song = makeSong({
    durationMs: 12_000,
    breaks: [{ beat: 16, beats: 8 }],
  });
  const features = featuresOf(song);
  const anyMarks = fc.record({
    fromMs: fc.integer({ min: -3000, max: 14_000 }),
    gapMs: fc.oneof(fc.constant(333), fc.nat(2500)),
    slipsMs: fc.array(fc.nat(150), { maxLength: 20, size: 'max' }),
    oneMs: fc.option(fc.nat(20_000)),
    scale: fc.constantFrom(0.25, 0.5, 1, 2),
  });
  fc.assert(
    fc.property(anyMarks, ({ fromMs, gapMs, slipsMs, ...marks }) => {
      const taps = slipsMs.map((slipMs, tap) => fromMs + tap * gapMs + slipMs);
      const followed = finish(
        followTaps(features, { taps, ...marks }, { dance }),
      );
      if (!followed) return;
      v.assert(BeatMapSchema.entries.anchors, followed.beatMap.anchors);
      assert.ok(timeOfBeat(followed.beatMap, 0) >= 0);
      assert.ok(followed.doubts.every((each) => each.startMs < each.endMs));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('progress climbs from 0 to 1, and never falls back', () => {
  const taps = tapAlong(live.beats, { from: 100 });
  for (const work of [
    measureFeatures(live.samples),
    proposeMap(featuresOf(live), dance),
    followTaps(featuresOf(live), { taps }, { dance }),
  ]) {
    const shares = [0, ...work];
    assert.ok(gapsOf(shares).every((step) => step >= 0 && step <= 0.31));
    assert.equal(shares.at(-1), 1);
  }
});
