import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STRINGS, translatorFor } from './index.js';

const sentencesOf = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : sentencesOf(value, `${prefix}${key}.`),
  );

const blanksByKey = (language) =>
  Object.fromEntries(
    sentencesOf(STRINGS[language]).map(([key, sentence]) => {
      assert.ok(sentence.trim(), `${language}: ${key} is empty`);
      return [key, new Set(sentence.match(/{{\w+}}/g))];
    }),
  );

test('every string is in both languages, with the same blanks', () => {
  assert.deepEqual(blanksByKey('es'), blanksByKey('en'));
});

test("a user's text is never read as syntax", () => {
  const title = '$& {{title}} %{x} <b>';
  assert.equal(
    translatorFor('es')('songs.delete.title', { title }),
    `¿Eliminar «${title}»?`,
  );
});
