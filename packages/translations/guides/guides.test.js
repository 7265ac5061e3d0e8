import { DANCES } from '@unocho/core/dances';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { GUIDES, TOPICS } from '@unocho/core/learning';
import { LANGUAGES, STRINGS } from '../index.js';

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

const EXAMPLE = /^!\[.+\]\((.+)\)$/gm;

test('there are guides on every topic, and one for each dance', () => {
  assert.ok(GUIDES.length >= 12);
  assert.deepEqual(new Set(GUIDES.map(({ topic }) => topic)), new Set(TOPICS));
  assert.ok(DANCES.every((dance) => GUIDES.some(({ id }) => id === dance)));
});

for (const language of Object.keys(LANGUAGES)) {
  test(`${language}: every guide is bundled, with 300 to 600 words and its examples`, () => {
    for (const { id, examples } of GUIDES) {
      const markdown = read(`${language}/${id}.md`);
      const words = markdown
        .replace(EXAMPLE, '')
        .match(/\S*[\p{L}\d]\S*/gu).length;
      assert.ok(words >= 300 && words <= 600, `${id} has ${words} words`);
      assert.deepEqual(
        [...markdown.matchAll(EXAMPLE)].map(([, name]) => name),
        Object.keys(examples),
        id,
      );
      assert.ok(
        read(`${language}/index.js`).includes(`${id} } from './${id}.md'`),
        id,
      );
      assert.ok(STRINGS[language].learn.guides.list[id].title, id);
    }
  });
}
