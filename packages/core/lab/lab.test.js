import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { DANCES } from '../dances/index.js';
import {
  LabPresetSchema,
  mixOf,
  pieceOfMix,
  placeInNextLoop,
  presetOf,
  usualMix,
  withPart,
  withSolo,
} from './index.js';

const noBass = withPart(usualMix('salsa'), 'bass', false);
const claveAlone = withSolo(noBass, 'clave');

test('a solo silences the rest, and ending it brings them back', () => {
  assert.deepEqual(pieceOfMix(claveAlone).parts, ['clave']);
  assert.deepEqual(withSolo(claveAlone, 'clave'), noBass);
});

test('a part switched on during a solo joins the soloist', () => {
  assert.deepEqual(pieceOfMix(withPart(claveAlone, 'bass', true)).parts, [
    'clave',
    'bass',
  ]);
});

test('a preset of any dance is valid, and plays what was heard', () => {
  for (const mix of [claveAlone, ...DANCES.map(usualMix)]) {
    const preset = v.parse(LabPresetSchema, presetOf(mix, 'id', 'Class'));
    assert.deepEqual(pieceOfMix(mixOf(preset)), pieceOfMix(mix));
  }
});

test('a new tempo keeps the place in the eight, and a new clave restarts it', () => {
  const piece = pieceOfMix(noBass);
  const playing = { piece, cycleMs: 4000 };
  assert.equal(placeInNextLoop(playing, { piece, cycleMs: 2400 }, 9000), 600);
  const turned = { piece: { ...piece, claveDirection: '3-2' }, cycleMs: 4000 };
  assert.equal(placeInNextLoop(playing, turned, 9000), 0);
});
