import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { DANCES } from '../dances/index.js';
import { withChoices } from '../training/index.js';
import {
  freePresetName,
  LabPresetSchema,
  mixOf,
  pieceOfMix,
  placeInNextLoop,
  presetOf,
  usualMix,
  withDance,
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

test('a preset of any dance is valid, and brings back its solo and voice', () => {
  for (const mix of [
    claveAlone,
    ...DANCES.map((dance) => usualMix(dance, true)),
  ]) {
    const preset = v.parse(LabPresetSchema, presetOf(mix, 'id', 'Class'));
    assert.deepEqual(mixOf(preset), mix);
  }
});

test('no two presets get one name', () => {
  const presets = [{ name: 'Class' }, { name: 'Class (2)' }];
  assert.equal(freePresetName('Class', presets), 'Class (3)');
  assert.equal(freePresetName('Social', presets), 'Social');
});

test('another dance keeps the tempo, clave, count and voice that were chosen', () => {
  const choices = { bpm: 100, claveDirection: '2-3', count: 4, hasVoice: true };
  assert.deepEqual(
    withDance(withChoices(claveAlone, choices), 'rumba'),
    withChoices(usualMix('rumba'), choices),
  );
  assert.deepEqual(withDance(claveAlone, 'rumba'), usualMix('rumba'));
});

test('a new tempo keeps the place in the eight, and a new clave restarts it', () => {
  const piece = pieceOfMix(noBass);
  const playing = { piece, cycleMs: 4000 };
  const next = { piece, cycleMs: 2400 };
  assert.equal(placeInNextLoop(playing, next, 9000), 2400 + 600);
  assert.equal(placeInNextLoop(playing, next, 16_000), 2400);
  const turned = { piece: { ...piece, claveDirection: '3-2' }, cycleMs: 4000 };
  assert.equal(placeInNextLoop(playing, turned, 9000), 0);
});
