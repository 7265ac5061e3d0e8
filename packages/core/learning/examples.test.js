import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BREAK_ON_FIVE, drawingsOf, STOPS } from './examples.js';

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
