import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutOf } from '../band/index.js';
import { timeOfBeat } from '../beats/index.js';
import {
  BREAK_ON_FIVE,
  drawingsOf,
  placeInExample,
  STOPS,
} from './examples.js';

const SIGNS = { strong: 'X', soft: 'x' };

const drawn = (fields) =>
  drawingsOf({ dance: 'salsa', parts: ['conga'], ...fields }).map(({ rows }) =>
    rows
      .map(({ slots }) => slots.map((slot) => SIGNS[slot] ?? '.').join(''))
      .join(' '),
  );

test('a break is drawn as it is played', () => {
  assert.deepEqual(
    drawn({
      eights: [{}, BREAK_ON_FIVE, { break: '======== X..X..X.' }, STOPS.one],
    }),
    [
      'xxXxxxXXxxXxxxXX',
      'xxXxxxXXX.......',
      'xxXxxxXXX..X..X.',
      'X...............',
    ],
  );
});

test('a muted bar is drawn empty', () => {
  assert.deepEqual(drawn({ eights: 1, mutedBars: [1] }), ['xxXxxxXX........']);
});

test('a part has its row before it comes in, so that nothing jumps', () => {
  const [before, after] = drawn({
    eights: [{}, { parts: ['clave', 'conga'] }],
  });
  assert.equal(before, '................ xxXxxxXXxxXxxxXX');
  assert.equal(after, '..X.X...X..X..X. xxXxxxXXxxXxxxXX');
});

test('the count follows a count-in, and the cursor waits for the band', () => {
  const layout = layoutOf({ dance: 'salsa', bpm: 120, eights: 2, countIn: 4 });
  const at = (beat) =>
    Object.values(placeInExample(layout, timeOfBeat(layout.beatMap, beat)));
  assert.deepEqual([-4.2, -4, 0, 14, 16.2].map(at), [
    [0, null, null],
    [0, 5, null],
    [0, 1, 0],
    [1, 7, 0.75],
    [1, null, null],
  ]);
});
