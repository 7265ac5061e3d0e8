import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { fileSong } from '../../../test/support/songs.js';
import { beatsBetween, positionAt, steadyBeatMap } from '../beats/index.js';
import { drawNormal, mean, range, seededRandom } from '../numbers/index.js';
import { trustedSpans } from '../songs/index.js';
import {
  answersOf,
  DROPS,
  findingOf,
  findOneSessionOf,
  hasSettled,
  isWorthSaving,
  planDrop,
  suspectDropOf,
  TrainingSessionSchema,
} from './index.js';

const songAt = (bpm, fields) =>
  fileSong({
    oneStatus: 'confirmed',
    durationMs: 240_000,
    beatMap: steadyBeatMap(bpm, 500),
    ...fields,
  });

const drillOf = (songs, seed) => {
  const random = seededRandom(seed);
  return range(DROPS).reduce(
    (drops) => [...drops, planDrop(songs, drops, random)],
    [],
  );
};

const dropAt = (bpm, seed = 1) => drillOf([songAt(bpm)], seed)[0];

// Taps on one count after another, from the drop's first 1.
const tapsOn = ({ beatMap, durationMs }, counts, errorMs = () => 0) => {
  const beats = beatsBetween(beatMap, 0, durationMs);
  let at = beats.findIndex(({ count }) => count === 1) - 1;
  return counts.map((wanted) => {
    at = beats.findIndex(({ count }, index) => index > at && count === wanted);
    return beats[at].ms + errorMs();
  });
};

const findingAt = (bpm, counts, { lateMs = 0, isCalibrated = true } = {}) => {
  const drop = dropAt(bpm);
  return findingOf(
    drop,
    tapsOn(drop, counts, () => lateMs),
    { isCalibrated },
  );
};

test('a drop keeps to a trusted stretch with no short phrase', () => {
  const song = songAt(180, {
    oneStatus: 'sure',
    beatMap: { ...steadyBeatMap(180, 9000), restarts: [100, 390] },
    doubts: [{ kind: 'break', startMs: 70_000, endMs: 110_000 }],
  });
  const drops = range(100).flatMap((seed) => drillOf([song], seed));
  for (const { source, durationMs, startBeat, endBeat } of drops) {
    const { fromMs } = source;
    assert.ok(
      trustedSpans(song).some(
        ({ startMs, endMs }) =>
          startMs <= fromMs && fromMs + durationMs <= endMs,
      ),
    );
    assert.ok([100, 390].every((beat) => beat < startBeat || beat > endBeat));
  }
});

test('a drop comes in anywhere in the eight but at the 1', () => {
  const entries = range(200).map(
    (seed) => positionAt(dropAt(180, seed), 160).count,
  );
  assert.deepEqual([...new Set(entries)].sort(), [2, 3, 4, 5, 6, 7]);
});

test('five drops share out the songs, and do not play a passage twice', () => {
  const songs = ['a', 'b'].map((id) => songAt(180, { id }));
  for (const seed of range(50)) {
    const ids = drillOf(songs, seed).map(({ source }) => source.song.id);
    assert.match(ids.sort().join(''), /^aa[ab]bb$/);
    const eights = drillOf([songs[0]], seed).flatMap(({ eight }) =>
      range(8).map((index) => eight + index),
    );
    assert.equal(new Set(eights).size, 40);
  }
});

test('the shortest song that is offered holds three 1s in every drop', () => {
  for (const drop of drillOf([songAt(120, { durationMs: 16_500 })], 1)) {
    assert.ok(hasSettled(drop, tapsOn(drop, [1, 1, 1])));
  }
});

test('the dancer is told where their last taps were', () => {
  const cases = [
    [[1, 1, 1], 'found', 1],
    [[1], 'found', 1],
    [[2, 3, 4, 5, 5, 1, 1], 'found', 1],
    [[1, 1, 3], 'found', 1],
    [[5, 5, 5], 'onFive', 5],
    [[1, 5, 5], 'onFive', 5],
    [[8, 8], 'onEight', 8],
    [[2, 2, 2], 'onTwo', 2],
    [[3, 3, 3], 'elsewhere', 3],
    [[1, 5, 1, 5, 1], 'oneAndFive'],
    [[5, 6, 7, 8, 1], 'tooMany'],
    [[1, 3, 2], 'wandered'],
    [[], 'noTaps'],
  ];
  for (const bpm of [75, 130, 215]) {
    for (const [counts, code, count] of cases) {
      const finding = findingAt(bpm, counts);
      assert.deepEqual(
        [finding.code, finding.count, finding.isFound],
        [code, count, count === 1],
      );
    }
  }
  assert.equal(findingAt(145, [1, 1], { lateMs: -130 }).code, 'foundEarly');
});

test('a beginner who is 40 ms early, with a 45 ms spread, is told their count', () => {
  const random = seededRandom(5);
  for (const bpm of [90, 130, 180]) {
    for (const count of [1, 2, 5, 8]) {
      const drop = dropAt(bpm);
      const told = range(300).map(() => {
        const tapsMs = tapsOn(
          drop,
          [count, count, count],
          () => -40 + 45 * drawNormal(random),
        );
        return Number(
          findingOf(drop, tapsMs, { isCalibrated: true }).count === count,
        );
      });
      assert.ok(mean(told) >= 0.99, `${count} at ${bpm}`);
    }
  }
});

test('headphones that were never measured are not called a mistake', () => {
  for (const bpm of [90, 130, 180, 215]) {
    for (const lateMs of [120, 200, 300]) {
      const { isFound } = findingAt(bpm, [1, 1, 1], {
        lateMs,
        isCalibrated: false,
      });
      assert.notEqual(isFound, false, `${lateMs} ms at ${bpm}`);
    }
  }
  assert.equal(findingAt(130, [2, 2], { isCalibrated: false }).code, 'onTwo');
});

test('a drop is over after three taps in a row on one count', () => {
  const drop = dropAt(180);
  const settles = (counts) => hasSettled(drop, tapsOn(drop, counts));
  assert.deepEqual(
    [
      [1, 1],
      [1, 5, 1],
      [3, 5, 5, 5],
    ].map(settles),
    [false, false, true],
  );
  const [ms] = tapsOn(drop, [1]);
  assert.equal(hasSettled(drop, [ms, ms + 90, ms + 180]), false);
});

test('a session tallies the drops that could be judged', () => {
  const findings = [
    findingAt(180, [1, 1]),
    findingAt(180, [5, 5]),
    findingAt(180, []),
    findingAt(180, [1, 1], { lateMs: 250, isCalibrated: false }),
  ];
  const answers = findings.map((finding) => ({ drop: dropAt(180), finding }));
  const session = findOneSessionOf(answers, {
    id: 'a',
    startedAtMs: 0,
    now: 9,
  });
  assert.deepEqual(v.parse(TrainingSessionSchema, session), session);
  assert.deepEqual(session.tallies, { beatOne: { right: 1, total: 3 } });
  assert.deepEqual([findings, findings.slice(2)].map(isWorthSaving), [
    true,
    false,
  ]);
});

test('one other count in every drop into an own song points to its map', () => {
  const suspects = (counts, source) => {
    const drops = drillOf([songAt(180, { source })], 1);
    return Boolean(
      suspectDropOf(
        counts.map((count, index) => ({
          drop: drops[index],
          finding: { count },
        })),
      ),
    );
  };
  assert.equal(suspects([5, 5, 5], 'file'), true);
  assert.equal(suspects([5, 5, 5], 'catalogue'), false);
  for (const counts of [[5], [5, 1, 5], [1, 1]])
    assert.equal(suspects(counts, 'file'), false);
});

test('measuring the delay judges an earlier drop again', () => {
  const drop = dropAt(180);
  const played = [{ drop, tapsMs: tapsOn(drop, [1, 1, 1], () => 250) }];
  const isFoundWith = (device) => answersOf(played, device)[0].finding.isFound;
  assert.equal(isFoundWith({ latencyMs: 0, isCalibrated: false }), null);
  assert.equal(isFoundWith({ latencyMs: 250, isCalibrated: true }), true);
});
