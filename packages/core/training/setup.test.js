import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { BAND_TEMPO } from '../band/index.js';
import { steadyBeatMap } from '../beats/index.js';
import { DANCES } from '../dances/index.js';
import { LEVELS, newProfile } from '../profile/index.js';
import {
  firstSetup,
  obstacleOf,
  playableSetup,
  SetupSchema,
  setupFromVersion1,
  startsOf,
  withBand,
  withChoices,
} from './index.js';

// Ten eights of four seconds.
const SONG = {
  id: 'son',
  dance: 'bachata',
  durationMs: 40_000,
  beatMap: steadyBeatMap(120, 0),
  sections: [
    { name: 'derecho', startCount: 2 },
    { name: 'mambo', startCount: 6 },
    { name: 'outro', startCount: 7 },
  ],
};

const playable = (changes, songs = [SONG]) =>
  playableSetup({ ...firstSetup(newProfile('en')), ...changes }, songs);

test('every dancer starts with a set-up that the trainer can play', () => {
  for (const dance of DANCES) {
    const tempos = LEVELS.map((level) => {
      const profile = { ...newProfile('en'), danceFocus: [dance], level };
      return v.parse(SetupSchema, firstSetup(profile)).bpm;
    });
    assert.ok(BAND_TEMPO.minBpm <= tempos[0] && tempos[0] < tempos[2], dance);
  }
});

test('a dance brings its tempo and clave, but never over a choice', () => {
  const first = firstSetup(newProfile('en'));
  const inRumba = (setup) => {
    const { bpm, claveDirection, claveType } = ['kizomba', 'rumba'].reduce(
      (before, dance) => withBand(before, dance, 'advanced'),
      setup,
    );
    return [bpm, claveDirection, claveType];
  };
  assert.deepEqual(inRumba(withChoices(first, { mode: 'on2' })), [
    190,
    '3-2',
    'rumba',
  ]);
  assert.deepEqual(
    inRumba(withChoices(first, { bpm: 100, claveType: 'son' })),
    [100, '3-2', 'son'],
  );
  assert.deepEqual(inRumba(setupFromVersion1({ ...first, bpm: 101 })), [
    101,
    '3-2',
    'rumba',
  ]);
});

test('a round starts at the first 1, or at a section with 32 beats after it', () => {
  assert.deepEqual(startsOf(SONG), [
    { name: null, eight: 0 },
    { name: 'derecho', eight: 2 },
    { name: 'mambo', eight: 6 },
  ]);
  assert.equal(obstacleOf({ ...SONG, durationMs: 15_000 }, 'on1'), 'tooShort');
});

test('a deleted song gives way to the band, and a lost section to the top', () => {
  assert.equal(playable({ songId: 'son' }, []).song, undefined);
  assert.equal(playable({ songId: 'son', fromEight: 6 }).setup.fromEight, 6);
  assert.equal(playable({ songId: 'son', fromEight: 3 }).setup.fromEight, 0);
});

test('clave hits are never set to a dance that has no clave', () => {
  const mode = 'claveHits';
  const { setup, song } = playable({ mode, dance: 'kizomba', songId: 'son' });
  assert.deepEqual([setup.dance, song], ['salsa', undefined]);
  assert.equal(playable({ mode, dance: 'rumba' }).setup.dance, 'rumba');
});
