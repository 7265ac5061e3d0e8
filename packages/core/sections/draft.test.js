import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { steadyBeatMap } from '../beats/index.js';
import {
  draftOfSections,
  editDraft,
  grownTo,
  isSameMap,
  ownNamesIn,
  selectedIn,
  suggestedIn,
} from './index.js';

const EIGHT_MS = 4000;
const LINK = { beatMap: steadyBeatMap(120, 0), durationMs: null };
const FILE = { ...LINK, durationMs: 20 * EIGHT_MS };

const after = (actions, draft = draftOfSections([]), song = FILE) =>
  actions.reduce(
    (before, action) => editDraft(before, action, { song, newId }),
    draft,
  );
const cut = (eight) => ({
  type: 'cut',
  ms: eight * EIGHT_MS,
  isListening: true,
});
const textOf = (sections) =>
  sections
    .map((each) => `${each.name} ${each.startCount}-${each.endCount}`)
    .join(', ');

const THREE = after([cut(3.6), cut(8.4)]);

test('a cut lands on the nearest 1, and selects and colours what it made', () => {
  assert.equal(textOf(THREE.sections), 'intro 0-4, cuerpo 4-8, coro 8-20');
  assert.equal(selectedIn(THREE).name, 'coro');
  assert.equal(selectedIn(THREE).color, '#b45309');
});

test('removing a section selects the one before it, or else the one after', () => {
  const remove = { type: 'remove' };
  const back = { type: 'selectNeighbour', step: -1 };
  assert.equal(selectedIn(after([back, remove], THREE)).name, 'intro');
  assert.equal(selectedIn(after([back, back, remove], THREE)).name, 'cuerpo');
  assert.equal(selectedIn(after([remove, remove, remove], THREE)), undefined);
});

test('a step past the end of the song changes nothing, and one within it does', () => {
  const changes = (step) => {
    const stepped = after([{ type: 'step', edge: 'endCount', step }], THREE);
    return !isSameMap(stepped.sections, THREE.sections);
  };
  assert.deepEqual([1, -1].map(changes), [false, true]);
});

test('a link’s last section grows as it is heard, until its end is set', () => {
  const open = after([cut(4)], draftOfSections([]), LINK);
  const heardAfter = (edge, eight) =>
    textOf(grownTo(after([{ type: 'drag', edge, eight }], open, LINK), 12));
  assert.equal(heardAfter('startCount', 2), 'intro 0-2, cuerpo 2-12');
  assert.equal(heardAfter('endCount', 7), 'intro 0-4, cuerpo 4-7');
});

const SUGGEST = {
  type: 'suggest',
  found: [
    { name: 'intro', startCount: 0, endCount: 6 },
    { name: 'mambo', startCount: 6, endCount: 20 },
  ],
};

test('declining suggestions keeps own sections, and those that were changed', () => {
  const offered = after([{ type: 'add', ms: 4 * EIGHT_MS }, SUGGEST]);
  assert.equal(textOf(suggestedIn(offered)), 'intro 0-4, mambo 8-20');
  const { sections } = after(
    [{ type: 'rename', name: 'solo' }, { type: 'decline' }],
    offered,
  );
  assert.equal(textOf(sections), 'solo 0-4, intro 4-8');
});

test('a full map has no room for suggestions', () => {
  assert.throws(() => after([SUGGEST], THREE), {
    code: 'editor.problems.noRoom',
  });
});

test('an own name stays on offer after it is replaced', () => {
  const typed = after([{ type: 'rename', name: 'presión' }], THREE);
  const replaced = after([{ type: 'rename', name: 'mambo' }], typed);
  assert.deepEqual(ownNamesIn(replaced, [THREE, typed], 'salsa'), ['presión']);
});
