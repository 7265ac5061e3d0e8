import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { timeOfBeat } from '../beats/index.js';
import { range, seededRandom } from '../numbers/index.js';
import {
  planRound,
  progressBarOf,
  resultOfRound,
  scoreRound,
  sessionOf,
  shownCountAt,
  shownMarks,
  TRAINER_MODES,
  TrainingSessionSchema,
} from './index.js';
import { planOf, play, tapsOn } from './testRounds.js';

const MODES = [...TRAINER_MODES, 'everyBeat', 'onlyOne'];
const TEMPOS = range(151).map((step) => 70 + step);
const PASS_MARK = 70;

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
        assert.ok(Math.max(score, beatAccuracyPct) < PASS_MARK, where);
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

test('a tap in the count-in does not make up for a missing one', () => {
  const plan = planOf('on1');
  const taps = [plan.startMs - 500, ...tapsOn(plan).slice(1)];
  assert.deepEqual(scoreRound(plan, taps), { status: 'incomplete', taps: 7 });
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

// Each gap between the silent taps is `gapShare` of a beat.
const strayInSilence = (bpm, gapShare) => {
  const plan = planOf('silent', bpm);
  const beats = [0, 16].flatMap((first) => [
    ...range(8).map((beat) => first + beat),
    ...range(8.5 / gapShare).map((tap) => first + 7 + (tap + 1) * gapShare),
  ]);
  const { beatMs } = plan.targets[0];
  return scoreRound(
    plan,
    beats.map((beat) => plan.startMs + beat * beatMs),
  );
};

const assertNeverRises = (values) =>
  assert.deepEqual(
    values,
    [...values].sort((a, b) => b - a),
  );

test('the further the tempo strays in silence, the less of it is held', () => {
  for (const way of [-1, 1]) {
    const held = range(36)
      .map((percent) => strayInSilence(120, 1 + (way * percent) / 100))
      .map(({ tallies: { silence } }) => silence.right / silence.total);
    assertNeverRises(held);
    assert.ok(held[0] === 1 && held[20] < held[6]);
  }
});

test('more drift in silence never scores higher', () => {
  for (const bpm of [70, 120, 180, 220]) {
    for (const way of [-1, 1]) {
      const scores = range(351).map(
        (step) => strayInSilence(bpm, 1 + (way * step) / 1000).score,
      );
      assertNeverRises(scores);
      assert.ok(scores[0] === 100 && scores[200] < 35);
    }
  }
});

test('a missed or stray tap in silence does not lose the count', () => {
  const plan = planOf('silent');
  const taps = tapsOn(plan);
  const silenceOf = (tapsMs) => scoreRound(plan, tapsMs).tallies.silence;
  assert.deepEqual(silenceOf(taps.filter((_, index) => index !== 10)), {
    right: 15,
    total: 16,
  });
  for (const afterMs of [100, 250, 400]) {
    assert.deepEqual(silenceOf([...taps, taps[10] + afterMs]), {
      right: 16,
      total: 17,
    });
  }
});

test('a beat that is skipped after uneven taps in silence is not timed as drift', () => {
  const plan = planOf('silent', 180);
  for (const [lateMs, skipped] of [
    [65, [11]],
    [65, [11, 12, 13, 14, 15]],
    [100, [11]],
  ]) {
    const taps = tapsOn(plan)
      .map((ms, index) => ms + ({ 9: -40, 10: lateMs }[index] ?? 0))
      .filter((_, index) => !skipped.includes(index));
    const { meanOffsetMs } = scoreRound(plan, taps);
    assert.ok(Math.abs(meanOffsetMs - (lateMs - 40) / taps.length) < 1);
  }
});

test('a round with no 1 and no silence tallies neither', () => {
  assert.deepEqual(play(planOf('on2')).tallies, {});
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

test('nothing that is shown gives the count away in silence', () => {
  const plan = planOf('silent');
  const taps = tapsOn(plan);
  assert.deepEqual(
    [7, 8, 16].map((tap) => shownCountAt(plan, taps[tap] + 1)),
    [8, null, 1],
  );
  assert.equal(shownMarks(plan, taps.slice(0, 8), 'tapping').length, 3);
  assert.equal(shownMarks(plan, taps.slice(0, 9), 'muted').length, 0);
  assert.equal(shownMarks(plan, taps.slice(0, 17), 'tapping').length, 1);
  assert.deepEqual(progressBarOf(plan), { fromMs: 0, parts: 1 });
  assert.equal(progressBarOf(planOf('on1')).parts, 4);
});

test('a round that is cut short is scored only if its last beat had been heard', () => {
  const plan = planOf('on1');
  const statusAt = (heardMs) =>
    resultOfRound(plan, tapsOn(plan), { status: 'interrupted', heardMs })
      .status;
  assert.equal(statusAt(plan.closesMs - 1), 'interrupted');
  assert.equal(statusAt(plan.closesMs), 'complete');
});
