import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { BAND_TEMPO } from '../band/index.js';
import { fileSong, linkSong } from '../../../test/support/songs.js';
import { publishedSong } from '../../scripts/songs/published.js';
import { steadyBeatMap } from '../beats/index.js';
import { DANCES } from '../dances/index.js';
import { songOfEntry } from '../catalogue/entry.js';
import { LEVELS, newProfile } from '../profile/index.js';
import {
  firstSetup,
  obstacleOf,
  planRound,
  playableSetup,
  roundOf,
  SetupSchema,
  setupFromVersion1,
  startsOf,
  withBand,
  withChoices,
} from './index.js';

// Ten eights of four seconds.
const SONG = {
  id: 'son',
  fileUri: 'songs/son.wav',
  dance: 'bachata',
  durationMs: 40_000,
  beatMap: steadyBeatMap(120, 0),
  sections: [
    { name: 'derecho', startCount: 2, endCount: 6 },
    { name: 'mambo', startCount: 6, endCount: 7 },
    { name: 'outro', startCount: 7, endCount: 10 },
  ],
};

const playable = (changes, song = SONG) =>
  playableSetup({ ...firstSetup(newProfile('en')), ...changes }, song);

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

test('a round never starts in the part of a song that a copy has lost', () => {
  const cut = {
    ...SONG,
    beatMap: steadyBeatMap(120, -10_000),
    durationMs: 30_000,
  };
  assert.deepEqual(startsOf(cut), [
    { name: 'derecho', eight: 3 },
    { name: 'mambo', eight: 6 },
  ]);
  assert.equal(playable({ songId: 'son' }, cut).setup.fromEight, 3);
});

test('a deleted song gives way to the band, and a lost section to the top', () => {
  assert.equal(playable({ songId: 'son' }, null).song, undefined);
  assert.equal(playable({ songId: 'son', fromEight: 6 }).setup.fromEight, 6);
  assert.equal(playable({ songId: 'son', fromEight: 3 }).setup.fromEight, 0);
});

test('clave hits are never set to a dance that has no clave', () => {
  const mode = 'claveHits';
  const { setup, song } = playable({ mode, dance: 'kizomba', songId: 'son' });
  assert.deepEqual([setup.dance, song], ['salsa', undefined]);
  assert.equal(playable({ mode, dance: 'rumba' }).setup.dance, 'rumba');
});

test('clave hits follow the clave that a catalogue song is known to have', () => {
  const solar = songOfEntry({
    ...publishedSong({ id: 'se-calienta-el-solar' }),
    fileUri: 'catalogue/solar.m4a',
  });
  const countsIn = (song) =>
    planRound(roundOf(playable({ mode: 'claveHits' }, song))).counts;
  assert.deepEqual(countsIn(solar), [1, 2.5, 4.5, 6, 7]);
  assert.deepEqual(countsIn(fileSong()), [2, 3, 5, 6.5, 8]);
});

test('every song that cannot be trained on has its reason', () => {
  const listed = songOfEntry(publishedSong({ id: 'cuatro-de-mas' }));
  const doubts = [{ kind: 'break', startMs: 9000, endMs: 50_000 }];
  const cases = [
    [fileSong(), null, 'unconfirmed'],
    [fileSong({ oneStatus: 'unsure' }), null, 'unconfirmed'],
    [fileSong({ oneStatus: 'sure' }), null, null],
    [fileSong({ oneStatus: 'confirmed', doubts }), null, 'doubtful'],
    [fileSong({ oneStatus: 'sure', durationMs: 15_000 }), 'tooShort'],
    [fileSong({ durationMs: 60 * 60_000 }), 'tooLong'],
    [fileSong({ beatMap: null }), 'unmapped'],
    [fileSong({ fileUri: null }), 'noAudio'],
    [linkSong(), 'linkOnly'],
    [listed, 'downloadable'],
    [{ ...listed, isBundled: true }, null],
  ];
  for (const [song, inRounds, inDrops = inRounds] of cases) {
    assert.deepEqual(
      [obstacleOf(song, 'on1'), obstacleOf(song, 'findOne')],
      [inRounds, inDrops],
    );
  }
  assert.equal(obstacleOf(listed, 'on1', true), 'locked');
});
