import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { timeOfBeat } from '../beats/index.js';
import { drawNormal, range, seededRandom } from '../numbers/index.js';
import {
  planRound,
  scoreRound,
  sessionOf,
  TRAINER_MODES,
  TrainingSessionSchema,
} from './index.js';

const MODES = [...TRAINER_MODES, 'everyBeat', 'onlyOne'];
const TEMPOS = range(151).map((step) => 70 + step);
const PASS_MARK = 70;

const planOf = (mode, bpm = 120, rest = {}) =>
  planRound({ mode, piece: { dance: 'salsa', bpm }, ...rest });

const tapsOn = ({ targets }, errorOf = () => 0) =>
  targets.map((target, index) => target.ms + errorOf(target, index));

const play = (plan, errorOf) => scoreRound(plan, tapsOn(plan, errorOf));

const byBeats = (beats) => (target) => beats * target.beatMs;

const countsOf = ({ targets }) => [
  ...new Set(targets.map(({ count }) => count)),
];

test('each mode has its own targets, over 32 beats', () => {
  const expected = {
    on1: [1, 5],
    on2: [2, 6],
    contratiempo: [1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7.5, 8.5],
    sonTiming: [2, 3, 4, 6, 7, 8],
    claveHits: [2, 3, 5, 6.5, 8],
    silent: [1, 2, 3, 4, 5, 6, 7, 8],
  };
  for (const [mode, counts] of Object.entries(expected)) {
    const plan = planOf(mode);
    assert.deepEqual(countsOf(plan), counts);
    assert.equal(plan.targets.length, 4 * counts.length);
    assert.equal(plan.endMs - plan.startMs, 32 * 500);
  }
});

test('clave hits follow the clave that the band plays', () => {
  const countsFor = (piece) =>
    countsOf(planRound({ mode: 'claveHits', piece }));
  assert.deepEqual(countsFor({ dance: 'rumba' }), [1, 2.5, 4.5, 6, 7]);
  assert.deepEqual(
    countsFor({ dance: 'salsa', claveDirection: '3-2' }),
    [1, 2.5, 4, 6, 7],
  );
});

test('a perfect player scores 100 in every mode at every tempo', () => {
  for (const mode of MODES) {
    for (const bpm of TEMPOS) {
      const result = play(planOf(mode, bpm));
      assert.deepEqual(
        [result.score, result.verdict.code, result.suspectsLatency, result.bpm],
        [100, 'spotOn', false, bpm],
        `${mode} at ${bpm}`,
      );
    }
  }
});

test('tapping as fast as possible fails in every mode, even on accuracy alone', () => {
  for (const mode of MODES) {
    for (const bpm of TEMPOS.filter((each) => each % 10 === 0)) {
      const plan = planOf(mode, bpm);
      for (const gapMs of [30, 60, 81, 100, 125, 136, 150, 170]) {
        const taps = range(plan.durationMs / gapMs).map((tap) => tap * gapMs);
        const { score, beatAccuracyPct, verdict } = scoreRound(plan, taps);
        const where = `${mode} at ${bpm}, every ${gapMs} ms`;
        assert.ok(score < 30 && beatAccuracyPct < PASS_MARK, where);
        assert.equal(verdict.code, 'tooMany', where);
      }
    }
  }
});

test('the score is the timing, less half of each error, times the accuracy', () => {
  const plan = planOf('everyBeat');
  const taps = tapsOn(plan, (_, index) => (index % 2 ? -30 : -10)).slice(0, 25);
  const result = scoreRound(plan, taps);
  assert.equal(result.meanOffsetMs, -19.6);
  assert.equal(result.steadinessMs, 20);
  assert.equal(result.beatAccuracyPct, (100 * 25) / 32);
  assert.equal(result.score, Math.round(((100 - 9.8 - 10) * 25) / 32));
});

test('a tap is on the right beat within a quarter of a beat', () => {
  const plan = planOf('on1');
  assert.equal(play(plan, () => 124).beatAccuracyPct, 100);
  assert.equal(play(plan, () => -124).beatAccuracyPct, 100);
  assert.equal(play(plan, () => 125).beatAccuracyPct, 0);
});

test('a bounce is dropped, and a second tap on a target is a miss', () => {
  const plan = planOf('on1');
  const twice = (gapMs) =>
    scoreRound(plan, [...tapsOn(plan), ...tapsOn(plan, () => gapMs)]);
  assert.equal(twice(79).score, 100);
  assert.equal(twice(90).beatAccuracyPct, 50);
});

test('taps in the count-in and after the end are not scored', () => {
  const plan = planOf('everyBeat');
  const taps = range(42).map((beat) => timeOfBeat(plan.beatMap, beat));
  const { score, taps: counted } = scoreRound(plan, taps);
  assert.deepEqual([score, counted], [100, 32]);
});

test('under 8 taps is incomplete', () => {
  const plan = planOf('on2');
  for (const taps of [0, 5, 7]) {
    assert.deepEqual(scoreRound(plan, tapsOn(plan).slice(0, taps)), {
      status: 'incomplete',
      taps,
    });
  }
});

test('the teacher names the counts of a dancer on the wrong beat', () => {
  const verdictOf = (mode, beats) => play(planOf(mode), byBeats(beats)).verdict;
  const cases = [
    ['on2', -1, { code: 'beatsAhead', played: [1, 5], beats: 1 }],
    ['on1', 1, { code: 'beatsBehind', played: [2, 6], beats: 1 }],
    ['on1', 2, { code: 'beatsBehind', played: [3, 7], beats: 2 }],
    ['onlyOne', 4, { code: 'beatsBehind', played: [5], beats: 4 }],
    [
      'sonTiming',
      -1,
      { code: 'beatsAhead', played: [1, 2, 3, 5, 6, 7], beats: 1 },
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

test('silent count tallies the muted bars, and hears a dancer rush them', () => {
  const plan = planOf('silent');
  const drifting = (stepMs) =>
    play(plan, ({ isMuted, count }) => (isMuted ? count * stepMs : 0));
  assert.deepEqual(
    plan.targets.map(({ isMuted }) => Number(isMuted)).join(''),
    '00000000111111110000000011111111',
  );
  assert.deepEqual(drifting(-28).tallies, {
    beatOne: { right: 4, total: 4 },
    silence: { right: 8, total: 16 },
  });
  assert.equal(drifting(-28).verdict.code, 'rushedSilence');
  assert.equal(drifting(28).verdict.code, 'draggedSilence');
});

test('a round with no 1 and no silence tallies neither', () => {
  assert.deepEqual(play(planOf('on2')).tallies, {});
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

test('a band that enters at random never enters on the 1, or shows it', () => {
  const random = seededRandom(2);
  const round = {
    mode: 'on1',
    piece: { dance: 'salsa' },
    entersAtRandom: true,
  };
  const plans = range(60).map(() => planRound(round, random));
  const entries = new Set(plans.map(({ firstBeat }) => firstBeat));
  assert.deepEqual([...entries].sort(), [1, 2, 3, 4, 5, 6, 7]);
  assert.equal(plans[0].helps.numbers, false);
  assert.equal(play(plans[0]).score, 100);
});

test('a session can be read back, and is dated from its start', () => {
  const result = play(planOf('silent'), () => -12.34);
  const now = Date.parse('2026-03-01T10:00:30Z');
  const session = sessionOf({ mode: 'silent' }, result, { id: 'a', now });
  assert.deepEqual(v.parse(TrainingSessionSchema, session), session);
  assert.equal(session.meanOffsetMs, -12.3);
  assert.equal(Date.parse(session.startedAt), now - session.durationMs);
});
