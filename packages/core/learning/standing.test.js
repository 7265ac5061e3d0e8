import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DANCES } from '../dances/index.js';
import { LEVELS } from '../profile/index.js';
import {
  lessonsOf,
  needsSlowerTry,
  nextLessonOf,
  standingOn,
} from './index.js';

const SALSA = lessonsOf('salsa');
const BACHATA = lessonsOf('bachata');

const scored = (lesson, score) => ({
  lessonId: lesson.id,
  score,
  passed: score >= 70,
});
const passing = (lessons) => lessons.map((lesson) => scored(lesson, 90));
const withoutPremium = { isLocked: ({ premium }) => premium };

const learner = (changes) => ({
  level: 'beginner',
  danceFocus: ['salsa'],
  results: [],
  isLocked: () => false,
  ...changes,
});

const openOrders = (changes) =>
  standingOn('salsa', learner(changes))
    .steps.filter(({ isOpen }) => isOpen)
    .map(({ lesson }) => lesson.order);

test('80 opens the next lesson, and 60 does not', () => {
  assert.deepEqual(openOrders({ results: [scored(SALSA[0], 60)] }), [1]);
  assert.deepEqual(openOrders({ results: [scored(SALSA[0], 80)] }), [1, 2]);
});

test('a later, lower score takes nothing away', () => {
  const results = [scored(SALSA[0], 80), scored(SALSA[0], 20)];
  const { steps, next } = standingOn('salsa', learner({ results }));
  assert.deepEqual(
    [steps[0].best, steps[0].isPassed, next],
    [80, true, SALSA[1]],
  );
});

test('the level decides where a path opens', () => {
  assert.deepEqual(
    LEVELS.map((level) => nextLessonOf(learner({ level })).order),
    [1, 3, 6],
  );
  assert.deepEqual(openOrders({ level: 'improver' }), [1, 2, 3]);
});

test('the first lesson on offer is free and open, at every level', () => {
  for (const dance of DANCES) {
    for (const level of LEVELS) {
      const { steps, next } = standingOn(
        dance,
        learner({ level, ...withoutPremium }),
      );
      assert.ok(!next.premium && steps[next.order - 1].isOpen);
    }
  }
});

test('lowering the level keeps what was tried or earned', () => {
  const results = [scored(SALSA[1], 75), scored(SALSA[6], 40)];
  assert.deepEqual(openOrders({ results }), [1, 2, 3, 7]);
});

test('a path is finished without the lessons that the level skipped', () => {
  const after = (level, lessons) =>
    nextLessonOf(learner({ level, results: passing(lessons) }));
  assert.equal(after('improver', SALSA.slice(2)), null);
  assert.equal(after('advanced', SALSA.slice(5)), null);
  assert.equal(after('beginner', SALSA.slice(2)), SALSA[0]);
});

// Each path as first released: its order, where the levels opened, how many were free.
const RELEASED = {
  salsa: [
    'pulse full-band beat-one one-or-five son-clave direction bass on-two band-clave silence direction-by-ear mid-song',
    [1, 3, 7],
    6,
  ],
  bachata: ['pulse bongo one-or-five majao silence mid-song', [1, 2, 4], 3],
  merengue: ['pulse tambora one-or-five silence mid-song', [1, 2, 4], 3],
  kizomba: ['pulse chords kick syncopation silence mid-song', [1, 2, 4], 3],
  rumba: [
    'pulse clave son-or-rumba one-or-five silence mid-song',
    [1, 2, 4],
    3,
  ],
};

test('whatever was open or free in the first release still is', () => {
  for (const [dance, [names, openings, free]] of Object.entries(RELEASED)) {
    const ids = names.split(' ').map((name) => `${dance}-${name}`);
    const stepFor = (id, changes) =>
      standingOn(dance, learner(changes)).steps.find(
        ({ lesson }) => lesson.id === id,
      );
    ids.forEach((id, index) => {
      const results = passing([{ id: ids[index - 1] ?? id }]);
      assert.ok(stepFor(id, { results }).isOpen, id);
      assert.ok(index >= free || !stepFor(id).lesson.premium, id);
      LEVELS.forEach((level, at) =>
        assert.ok(index >= openings[at] || stepFor(id, { level }).isOpen, id),
      );
    });
  }
});

test("the next lesson follows the last studied of the learner's dances", () => {
  const results = [
    ...passing([SALSA[0], BACHATA[0], lessonsOf('rumba')[0]]),
    scored({ id: 'retired' }, 90),
  ];
  assert.equal(
    nextLessonOf(learner({ danceFocus: ['salsa', 'bachata'], results })),
    BACHATA[1],
  );
});

test('a premium lesson is offered only when no dance has a free one next', () => {
  const results = passing(SALSA.filter(({ premium }) => !premium));
  const among = (danceFocus) =>
    nextLessonOf(learner({ danceFocus, results, ...withoutPremium }));
  assert.equal(among(['salsa', 'bachata']), BACHATA[0]);
  assert.equal(among(['salsa']), SALSA[8]);
});

test('two failures in a row at one lesson offer a slower try', () => {
  const offersAfter = (...scores) =>
    needsSlowerTry(SALSA[0], [
      ...scores.map((score) => scored(SALSA[0], score)),
      scored(SALSA[1], 10),
    ]);
  assert.ok(offersAfter(50, 60) && offersAfter(90, 50, 60, 40));
  assert.ok(!offersAfter() && !offersAfter(50) && !offersAfter(50, 60, 80));
});
