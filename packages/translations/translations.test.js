import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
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

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|.*\.test\.js)$/;

const sourceIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .map((entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return sourceIn(path);
      return path.endsWith('.js') ? readFileSync(path, 'utf8') : '';
    })
    .join('\n');

test('every key that the source names has a string', () => {
  const areas = Object.keys(STRINGS.en).join('|');
  const quotedKey = new RegExp(`(['\`])((?:${areas})\\..+?)\\1`, 'g');
  const source = ['core', 'native']
    .map((name) => sourceIn(join(import.meta.dirname, '..', name)))
    .join('\n');
  const named = [...source.matchAll(quotedKey)].map(([, , key]) => key);
  const keys = sentencesOf(STRINGS.en).map(([key]) => key);
  // A key may name a group, such as a plural's, and ${…} stands for any word.
  const isMissing = (key) => {
    const pattern = new RegExp(`^${key.replace(/\${.*?}/g, '[^.]+')}(\\.|$)`);
    return !keys.some((each) => pattern.test(each));
  };
  assert.ok(named.includes('common.save'));
  assert.deepEqual(named.filter(isMissing), []);
});

test("a user's text is never read as syntax", () => {
  const title = '$& {{title}} %{x} <b>';
  assert.equal(
    translatorFor('es')('songs.delete.title', { title }),
    `¿Eliminar «${title}»?`,
  );
});
