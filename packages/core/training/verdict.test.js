import assert from 'node:assert/strict';
import { test } from 'node:test';
import { steadyBeatMap } from '../beats/index.js';
import { drawNormal, seededRandom } from '../numbers/index.js';
import { planRound, scoreRound, TRAINER_MODES } from './index.js';
import { byBeats, planOf, play, tapsOn } from './testRounds.js';

test('a stray tap costs accuracy only, and is called by its name', () => {
  const plan = planOf('on1');
  for (const beats of [1, -1, 0.5, 0.2]) {
    const result = scoreRound(plan, [
      ...tapsOn(plan),
      plan.targets[2].ms + beats * 500,
    ]);
    assert.deepEqual(
      [result.score, result.meanOffsetMs, result.steadinessMs, result.verdict],
      [89, 0, 0, { code: 'strays', count: 1 }],
    );
    assert.equal(result.suspectsLatency, false);
  }
});

test('one tap on the wrong count is not taken for a habit', () => {
  const { verdict } = play(planOf('on1'), (_, index) => (index === 3) * 500);
  assert.deepEqual(verdict, { code: 'wrongCounts', count: 1 });
});

test('eight taps on the wrong counts are a round, wherever they begin', () => {
  const cases = [
    ['on1', -1, [4, 8]],
    ['on1', -2, [3, 7]],
    ['on2', -2, [4, 8]],
    ['on2', 3, [1, 5]],
  ];
  for (const [mode, beats, played] of cases) {
    const { taps, verdict } = play(planOf(mode), byBeats(beats));
    assert.deepEqual([taps, verdict.played], [8, played]);
  }
});

test('taps well short of the "and" are early or late, steady or not', () => {
  const random = seededRandom(3);
  for (const mode of ['on1', 'on2', 'contratiempo', 'claveHits', 'everyBeat']) {
    const codeOf = (errorOf) => play(planOf(mode, 145), errorOf).verdict.code;
    assert.equal(
      codeOf(() => -110),
      'steadyEarly',
      mode,
    );
    assert.equal(
      codeOf(() => 110),
      'steadyLate',
      mode,
    );
    for (let round = 0; round < 20; round++) {
      assert.match(
        codeOf(() => -110 + 25 * drawNormal(random)),
        /Early$/,
      );
    }
  }
});

test('a whole beat off on an own song points to its map', () => {
  const suspicions = (source, bpm, beats) => {
    const song = { source, beatMap: steadyBeatMap(bpm, 0) };
    const result = play(planRound({ mode: 'on1', song }), byBeats(beats));
    return [result.suspectsMap, result.suspectsLatency];
  };
  for (const bpm of [120, 145, 180]) {
    assert.deepEqual(suspicions('file', bpm, 1), [true, false]);
    assert.deepEqual(suspicions('file', bpm, -1), [true, false]);
    assert.deepEqual(suspicions('file', bpm, 0), [false, false]);
    assert.deepEqual(suspicions('catalogue', bpm, 1), [false, true]);
  }
  // A beat this short is also the delay of a pair of headphones.
  assert.deepEqual(suspicions('file', 210, 1), [true, true]);
});

test('the teacher names the counts of a dancer on the wrong beat', () => {
  const verdictOf = (mode, beats) => play(planOf(mode), byBeats(beats)).verdict;
  const cases = [
    ['on2', -1, { code: 'beatsAhead', played: [1, 5], count: 1 }],
    ['on1', 1, { code: 'beatsBehind', played: [2, 6], count: 1 }],
    ['on1', 2, { code: 'beatsBehind', played: [3, 7], count: 2 }],
    ['onlyOne', 4, { code: 'beatsBehind', played: [5], count: 4 }],
    [
      'sonTiming',
      -1,
      { code: 'beatsAhead', played: [1, 2, 3, 5, 6, 7], count: 1 },
    ],
    ['contratiempo', -0.5, { code: 'onTheBeats' }],
    ['silent', 0.5, { code: 'onTheAnds' }],
    ['claveHits', 4, { code: 'claveTurned' }],
    ['claveHits', -1, { code: 'claveMoved' }],
  ];
  for (const [mode, beats, verdict] of cases) {
    const { mode: _, ...said } = verdictOf(mode, beats);
    assert.deepEqual(said, verdict);
  }
});

test('the teacher describes the feel of a dancer on the right beat', () => {
  const plan = planOf('everyBeat');
  const codeOf = (errorOf) => play(plan, errorOf).verdict.code;
  const wobble = (ms) => (_, index) => (index % 2 ? ms : -ms);
  assert.deepEqual(
    [() => -20, () => 70, wobble(30), (_, index) => (index % 3) * 110].map(
      codeOf,
    ),
    ['slightlyEarly', 'steadyLate', 'uneven', 'lost'],
  );
  const firstOnly = (taps) => scoreRound(plan, tapsOn(plan).slice(0, taps));
  assert.equal(firstOnly(30).verdict.code, 'slips');
  assert.equal(firstOnly(16).verdict.code, 'tooFew');
});

test('taps that are all late by one large amount suggest calibration', () => {
  const random = seededRandom(1);
  const suspects = (mode, lagMs) =>
    play(planOf(mode, 140), () => lagMs + 20 * drawNormal(random))
      .suspectsLatency;
  for (const mode of TRAINER_MODES) {
    assert.deepEqual(
      [-40, 0, 40, 150, 300].map((lagMs) => suspects(mode, lagMs)),
      [false, false, false, true, true],
      mode,
    );
  }
  const scattered = play(planOf('silent'), () => 400 * random());
  assert.equal(scattered.suspectsLatency, false);
});
