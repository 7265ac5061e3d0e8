import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LESSONS } from '@unocho/core/learning';
import { LANGUAGES } from '../index.js';
import { LESSON_TEXTS } from './index.js';

const proseOf = ({ id, cards, task }, language) => {
  const text = LESSON_TEXTS[language][id];
  assert.equal(text.cards.length, cards.length, id);
  assert.deepEqual(Object.keys(text.answers ?? {}), task.answers ?? [], id);
  assert.equal(Boolean(text.question), Boolean(task.quiz), id);
  const answers = Object.values(text.answers ?? {});
  assert.ok(
    [text, ...text.cards].every(({ title }) => title),
    id,
  );
  assert.ok(
    answers.every(({ label }) => label),
    id,
  );
  return [
    text.task,
    text.hint,
    ...text.cards.map((card) => card.text),
    ...answers.map(({ reason }) => reason),
  ];
};

test('every lesson has one to three cards, and words of its own in every language', () => {
  assert.ok(
    LESSONS.every(({ cards }) => cards.length >= 1 && cards.length <= 3),
  );
  const prose = Object.keys(LANGUAGES).flatMap((language) => {
    assert.deepEqual(
      Object.keys(LESSON_TEXTS[language]),
      LESSONS.map(({ id }) => id),
    );
    return LESSONS.flatMap((lesson) => proseOf(lesson, language));
  });
  assert.ok(prose.every((words) => words.length > 20));
  assert.deepEqual(
    prose.filter((words, index) => prose.indexOf(words) < index),
    [],
  );
});
