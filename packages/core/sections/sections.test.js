import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { steadyBeatMap } from '../beats/index.js';
import { range } from '../numbers/index.js';
import {
  addSection,
  addSuggestions,
  canStepEdge,
  changeSection,
  colorSections,
  cutAt,
  cutDraftAt,
  dragEdge,
  extentOf,
  formatLength,
  grownTo,
  lengthOf,
  likelyName,
  MAX_SECTIONS,
  nameFault,
  overlapsIn,
  ownNamesAmong,
  stepEdge,
  trimFor,
} from './index.js';

const SONG = { eights: 20, newId };

const mapOf = (text) =>
  text.split(', ').map((part) => {
    const [name, start, end] = part.split(/[ -]/);
    return { id: part, name, startCount: Number(start), endCount: Number(end) };
  });
const textOf = (sections) =>
  sections
    .map(
      ({ name, startCount, endCount }) => `${name} ${startCount}-${endCount}`,
    )
    .join(', ');
const cutAll = (sections, eights) =>
  eights.reduce((map, eight) => cutAt(map, eight, SONG).sections, sections);

test('one name keeps one colour, whatever its case and accents', () => {
  const colors = colorSections(
    mapOf('Coro 0-1, presión 1-2, break 2-3, PRESION 3-4'),
  ).map(({ color }) => color);
  assert.deepEqual(colors, ['#b45309', '#6d28d9', '#475569', '#6d28d9']);
});

test('removing a name repaints no other, and frees its colour', () => {
  const [gone, kept] = colorSections(mapOf('solo 0-1, break 1-2'));
  const after = colorSections([kept, ...mapOf('outro 2-3')], [gone, kept]);
  assert.deepEqual(
    after.map(({ color }) => color),
    [kept.color, gone.color],
  );
});

test('sections that touch do not overlap, and a long one overlaps all it covers', () => {
  assert.deepEqual(overlapsIn(mapOf('a 0-4, b 4-8')), []);
  const overlaps = overlapsIn(mapOf('c 8-12, a 0-10, b 3-5')).map(
    (overlap) => ({
      ...overlap,
      name: overlap.first.name + overlap.second.name,
    }),
  );
  assert.equal(textOf(overlaps), 'ab 3-5, ac 8-10');
});

test('cuts made in one listen map the whole song', () => {
  assert.equal(
    textOf(cutAll([], [2, 8, 8, 12, 16])),
    'intro 0-2, cuerpo 2-8, coro 8-12, mambo 12-16, coro 16-20',
  );
});

test('a cut stays within the song, and in a gap it fills only the gap', () => {
  assert.equal(textOf(cutAll([], [-1, 20])), 'intro 0-19, cuerpo 19-20');
  assert.equal(
    textOf(cutAll(mapOf('intro 0-2, coro 9-12'), [4])),
    'intro 0-2, cuerpo 4-9, coro 9-12',
  );
});

test('a new section is named after what came next the last time', () => {
  assert.equal(
    likelyName(mapOf('coro 0-4, presión 4-6, coro 6-10'), 10),
    'presión',
  );
});

test('an added section goes in the first gap, and a full song says so', () => {
  const added = (text, eight) =>
    textOf([addSection(mapOf(text), eight, SONG).made]);
  assert.equal(added('intro 0-4', 1), 'cuerpo 4-8');
  assert.equal(added('intro 0-4', 18), 'cuerpo 18-20');
  assert.equal(added('coro 2-20', 5), 'intro 0-2');
  assert.throws(() => added('intro 0-20', 5), {
    code: 'editor.problems.noGap',
  });
});

test('a map cannot outgrow what a shared file holds', () => {
  const full = mapOf(
    range(MAX_SECTIONS)
      .map((eight) => `a ${eight}-${eight + 1}`)
      .join(', '),
  );
  assert.throws(() => cutAt(full, 600, { eights: 900, newId }), {
    code: 'editor.problems.tooMany',
  });
});

test('a step moves one section alone, and never empties it', () => {
  const map = mapOf('a 0-4, b 4-5');
  assert.equal(textOf(stepEdge(map, map[1], 'startCount', -1)), 'a 0-4, b 3-5');
  assert.equal(textOf(stepEdge(map, map[1], 'startCount', 1)), 'a 0-4, b 5-6');
  assert.equal(canStepEdge(map[0], 'startCount', -1, 5), false);
  assert.equal(canStepEdge(map[1], 'startCount', 1, 5), false);
  assert.equal(canStepEdge(map[0], 'endCount', 1, 5), true);
});

test('a drag moves a shared edge for both sections, and swallows neither', () => {
  const map = mapOf('a 0-4, b 4-8');
  assert.equal(
    textOf(dragEdge(map, map[1], 'startCount', 3, 20)),
    'a 0-3, b 3-8',
  );
  assert.equal(
    textOf(dragEdge(map, map[0], 'endCount', 15, 20)),
    'a 0-7, b 7-8',
  );
  assert.equal(
    textOf(dragEdge(map, map[1], 'endCount', 99, 20)),
    'a 0-4, b 4-20',
  );
});

test('a trim spares the favoured section, and never removes or doubles one', () => {
  const trimmed = (text, favoured) => {
    const map = mapOf(text);
    const trim = trimFor(map, overlapsIn(map)[0], map[favoured]);
    return trim && textOf(changeSection(map, trim, trim));
  };
  assert.equal(trimmed('a 0-4, b 3-8', 1), 'a 0-3, b 3-8');
  assert.equal(trimmed('a 0-4, b 3-8', 0), 'a 0-4, b 4-8');
  assert.equal(trimmed('a 0-9, b 3-5', 0), 'b 3-5, a 5-9');
  assert.equal(trimmed('a 0-9, b 2-4, c 4-12', 0), 'a 0-2, b 2-4, c 4-12');
  assert.equal(trimmed('a 0-4, b 0-4', 0), undefined);
});

test('no run of cuts and drags of shared edges opens a gap or an overlap', () => {
  const eight = fc.integer({ min: -3, max: 24 });
  fc.assert(
    fc.property(fc.array(fc.tuple(eight, eight), { minLength: 1 }), (moves) => {
      const map = moves.reduce((before, [at, to]) => {
        const { sections, made } = cutAt(before, at, SONG);
        return made.startCount
          ? dragEdge(sections, made, 'startCount', to, 20)
          : sections;
      }, []);
      assert.ok(map.every((section) => lengthOf(section) > 0));
      assert.deepEqual(
        [...map.map(({ startCount }) => startCount), 20],
        [0, ...map.map(({ endCount }) => endCount)],
      );
    }),
  );
});

test('a name has 1 to 24 characters', () => {
  const names = ['  ', 'x', '💃'.repeat(24), 'x'.repeat(25)];
  assert.deepEqual(names.map(nameFault), ['required', null, null, 'tooLong']);
  assert.deepEqual(
    ownNamesAmong(['majao', 'presion', '', 'presión '], 'bachata'),
    ['presión'],
  );
});

test('a four-beat phrase is not called an eight', () => {
  const beatMap = { ...steadyBeatMap(120, 0), restarts: [20] };
  assert.deepEqual(
    mapOf('a 0-2, b 2-3, c 0-4').map((section) =>
      formatLength({ beatMap }, section),
    ),
    ['2 × 8', '1 × 4', '3 × 8 + 1 × 4'],
  );
});

test('a file ends in its last eight, and a link always has room for more', () => {
  const beatMap = steadyBeatMap(120, 500);
  assert.deepEqual(extentOf({ beatMap, durationMs: 60_000 }, [], 0), {
    eights: 15,
    startMs: 0,
    endMs: 60_500,
  });
  assert.equal(extentOf({ beatMap }, [], 0).eights, 75);
  assert.ok(extentOf({ beatMap }, mapOf('a 0-90'), 120).eights >= 136);
});

const LINK = { ...SONG, eights: 200, durationMs: null, isListening: true };
const NO_MAP = { sections: [], leastEnd: null, reached: 0 };
const cutLink = (draft, eight, song = LINK) =>
  cutDraftAt(draft, eight, { ...song, reached: draft.reached });
const stopAt = (draft, eight) =>
  textOf(grownTo(draft, Math.max(draft.reached, eight)));

test('a link’s last section ends at Stop, and a file’s with the file', () => {
  const first = cutLink(NO_MAP, 4);
  assert.equal(stopAt(first, 7), 'intro 0-4, cuerpo 4-7');
  const inIntro = cutLink(cutLink(first, 9), 2);
  assert.match(stopAt(inIntro, 12), /2-4, cuerpo 4-9, coro 9-12$/);
  const file = cutLink(NO_MAP, 4, { ...SONG, durationMs: 80_000 });
  assert.equal(stopAt(file, 30), 'intro 0-4, cuerpo 4-20');
});

test('it ends at Stop after a false start, a binned cut or a save partway', () => {
  const falseStart = cutLink({ ...NO_MAP, reached: 113 }, 2);
  assert.equal(stopAt(falseStart, 6), 'intro 0-2, cuerpo 2-6');

  const twice = cutLink(cutLink(NO_MAP, 2), 3);
  const binned = { ...twice, sections: twice.sections.slice(0, -1) };
  assert.equal(stopAt(binned, 6), 'intro 0-2, cuerpo 2-6');

  const saved = { ...NO_MAP, sections: mapOf('intro 0-4') };
  assert.equal(stopAt(saved, 9), 'intro 0-4');
  assert.equal(stopAt(cutLink(saved, 6), 9), 'intro 0-6, cuerpo 6-9');
  assert.equal(stopAt(cutLink(saved, 2), 9), 'intro 0-2, cuerpo 2-9');
});

test('splitting a link’s last section keeps the end that is known', () => {
  const saved = { ...NO_MAP, sections: mapOf('intro 0-20') };
  assert.match(stopAt(cutLink(cutLink(saved, 5), 9), 10), /coro 9-20$/);
  const stopped = { ...cutLink(NO_MAP, 4), reached: 20 };
  const split = cutLink(stopped, 9, { ...LINK, isListening: false });
  assert.match(stopAt(split, 9), /coro 9-20$/);
});

test('suggestions fill the gaps, and leave every own section as it is', () => {
  const { sections, added } = addSuggestions(
    mapOf('mine 2-6, too 9-10'),
    mapOf('intro 0-4, coro 4-6, mambo 6-12'),
    newId,
  );
  assert.equal(textOf(added), 'intro 0-2, mambo 6-9, mambo 10-12');
  assert.match(textOf(sections), /mine 2-6, mambo 6-9, too 9-10/);
});
