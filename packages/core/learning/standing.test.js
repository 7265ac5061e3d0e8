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
    [1, 3, 7],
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
  const results = [scored(SALSA[2], 40), scored(SALSA[6], 75)];
  assert.deepEqual(openOrders({ results }), [1, 3, 7, 8]);
});

test('skipped lessons are offered once the rest are passed, and then none', () => {
  const after = (lessons) =>
    nextLessonOf(learner({ level: 'improver', results: passing(lessons) }));
  assert.equal(after(SALSA.slice(2)), SALSA[0]);
  assert.equal(after(SALSA), null);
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
  assert.equal(among(['salsa']), SALSA[6]);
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
