// Records the starter songs, or those whose ids are given, and publishes them
// to the catalogue. See docs/sounds.md.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eightsOf } from '@unocho/core/band';
import { writeSharedMaps } from '@unocho/core/sharing';
import { recordSoundsOf } from '../sounds/instruments.js';
import { openSoundFont } from '../sounds/soundFont.js';
import { mapOfScore, notesOfScore, pieceOf } from './arrange.js';
import { SONG_RECIPES } from './guests.js';
import { ARTIST, BUNDLED_SCORE, SCORES } from './scores/index.js';
import { bankOf, mixSong, writeSong } from './studio.js';

const PUBLISH = join(import.meta.dirname, '../../catalogue/publish.js');

const scoreOf = (id) => {
  const score = SCORES.find((each) => each.id === id);
  if (!score) throw new Error(`No score has the id "${id}"`);
  return score;
};

const ids = process.argv.slice(2);
const scores = ids.length ? ids.map(scoreOf) : SCORES;
const record = await openSoundFont();
const folder = mkdtempSync(join(tmpdir(), 'unocho-songs-'));

const release = (score) => {
  const { id, title, dance, premium } = score;
  const song = {
    title,
    artist: ARTIST,
    dance,
    link: null,
    ...mapOfScore(score),
  };
  const notes = notesOfScore(score);
  const bank = bankOf(recordSoundsOf(notes, SONG_RECIPES, record));
  const audioFile = join(folder, `${id}.m4a`);
  const mapFile = join(folder, `${id}.unocho.json`);
  writeSong(mixSong(notes, song, bank), audioFile, song);
  writeFileSync(mapFile, writeSharedMaps([song]));
  const [{ claveDirection, claveType }] = eightsOf(pieceOf(score));
  const flags = [
    ...['--audio', audioFile, '--id', id, premium ? '--premium' : '--free'],
    ...(claveType ? ['--clave', `${claveDirection},${claveType}`] : []),
    ...(score === BUNDLED_SCORE ? ['--bundle'] : []),
  ];
  execFileSync(process.execPath, [PUBLISH, mapFile, ...flags], {
    stdio: 'inherit',
  });
};

try {
  for (const score of scores) release(score);
} finally {
  rmSync(folder, { recursive: true });
}
