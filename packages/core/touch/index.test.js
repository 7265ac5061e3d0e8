import assert from 'node:assert/strict';
import test from 'node:test';
import { createTapFilter } from './index.js';

/** The times of those taps, each [control, atMs, changes], that fire. */
const fired = (...taps) => {
  const isMeant = createTapFilter();
  return taps
    .filter(([control, atMs, changes]) => {
      const isTimed = control === 'pad';
      return isMeant({ control, atMs, isTimed, x: 200, y: 500, ...changes });
    })
    .map(([, atMs]) => atMs);
};

test('a double tap does not go on into what its first half brought up', () => {
  assert.deepEqual(fired(['erase', 0], ['confirm', 450, { y: 520 }]), [0]);
});

test('a control that has changed its purpose counts as a new one', () => {
  assert.deepEqual(
    fired(
      ['row', 0, { purpose: 'download' }],
      ['row', 200, { purpose: 'cancel' }],
      ['row', 900, { purpose: 'cancel' }],
    ),
    [0, 900],
  );
});

test('one control takes taps as fast as they come', () => {
  assert.deepEqual(fired(['plus', 0], ['plus', 90], ['plus', 95]), [0, 90, 95]);
});

test('a finger that has moved to a neighbour means it', () => {
  assert.deepEqual(fired(['undo', 0], ['redo', 150, { x: 244 }]), [0, 150]);
});

test('ignored taps do not make the wait longer', () => {
  assert.deepEqual(
    fired(['open', 0], ['next', 300], ['next', 600], ['next', 900]),
    [0, 900],
  );
});

test('after a pad, the next taps of its rhythm are ignored, however slow', () => {
  assert.deepEqual(
    fired(
      ['pad', 0],
      ['pad', 850],
      ['chip', 1700],
      ['chip', 2550],
      ['chip', 3000],
    ),
    [0, 850, 3000],
  );
  assert.deepEqual(fired(['pad', 0], ['pad', 4000], ['done', 8100]), [0, 4000]);
});

test('a finger that keeps time after its pad has gone is ignored until it rests', () => {
  const onwards = [750, 1080, 1440, 1760, 2110, 2450, 3800];
  const strays = onwards.map((ms) => ['timeline', ms]);
  assert.deepEqual(fired(['pad', 0], ['pad', 340], ...strays), [0, 340, 3800]);
  assert.deepEqual(fired(['pad', 340], ...strays), [340, 3800]);
});

test('a single tap on the 1 may be followed by a slow 2', () => {
  assert.deepEqual(
    fired(['pad', 0], ['stop', 1000], ['stop', 1500]),
    [0, 1500],
  );
});

test('neither a stepper nor taps far apart set a rhythm', () => {
  assert.equal(fired(['plus', 0], ['plus', 850], ['save', 1700]).length, 3);
  assert.equal(fired(['pad', 0], ['pad', 9000], ['save', 10_300]).length, 3);
});
