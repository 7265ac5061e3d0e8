// What a dancer might have after three weeks.
import { beatsBetween } from '@unocho/core/beats';
import { lessonsOf } from '@unocho/core/learning';
import { range } from '@unocho/core/numbers';
import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { readFileSync } from 'node:fs';
import { storedSession } from '../support/rounds.js';
import { fileSong, linkSong } from '../support/songs.js';

const DAY_MS = 86_400_000;

const catalogueFile = (path) =>
  readFileSync(fromRoot('packages/catalogue/content', path));

const [starter] = JSON.parse(catalogueFile('manifest.json')).songs;

export const STARTER_ID = starter.id;
export const AUDIO = catalogueFile(starter.download.url);
export const FILES = { 'songs/own.m4a': AUDIO };
export const BEATS = beatsBetween(starter.beatMap, 0, starter.durationMs).map(
  ({ ms }) => ms,
);

const SECTIONS = starter.sections.map(({ name, startCount, endCount }) => [
  name,
  startCount,
  endCount,
]);

/** The starter song, as if the dancer had imported and mapped it. */
export const ownSong = (fields) =>
  fileSong({
    id: 'own',
    fileUri: 'songs/own.m4a',
    title: starter.title,
    artist: starter.artist,
    durationMs: starter.durationMs,
    beatMap: starter.beatMap,
    sections: SECTIONS,
    ...fields,
  });

export const LINKED = linkSong({ sections: SECTIONS });

export const UNMAPPED = linkSong({
  id: 'luna',
  title: 'Luna de Marzo',
  dance: 'bachata',
  link: 'https://open.spotify.com/track/luna',
  beatMap: null,
});

/** A title of 120 characters, and the longest names that a section can have. */
export const WORDY = ownSong({
  id: 'wordy',
  title:
    'Descarga de medianoche en el solar de la esquina, con toda la orquesta y sus invitados (versión extendida, en directo) 2',
  artist: 'La Gran Orquesta del Malecón y sus Estrellas Invitadas',
  sections: [
    ['Montuno de los trombones', 0, 2],
    ['Despelote de las maracas', 2, 20],
    ['coro', 20, 44],
  ],
});

export const LIBRARY = { songs: [LINKED, UNMAPPED, WORDY], files: FILES };

const sessions = range(20).map((day) => {
  const right = 4 + Math.round(day / 5) + (day % 2);
  return storedSession({
    startedAt: Date.now() - (19 - day + (day < 15)) * DAY_MS,
    mode: ['on2', 'on1', 'silent'][day % 3],
    songId: day % 2 ? STARTER_ID : null,
    score: 44 + 2 * day + ((day * 7) % 9),
    tallies: [
      {},
      { beatOne: { right, total: 10 } },
      { silence: { right, total: 12 } },
    ][day % 3],
  });
});

const findOne = {
  id: 'find-one',
  mode: 'findOne',
  songIds: [STARTER_ID],
  tallies: { beatOne: { right: 4, total: 5 } },
  durationMs: 150_000,
  startedAt: new Date().toISOString(),
};

const results = lessonsOf('salsa')
  .slice(0, 3)
  .map(({ id }, index) => ({
    lessonId: id,
    score: 92 - 9 * index,
    passed: true,
    completedAt: sessions[15 + index].startedAt,
    durationMs: 20_000,
    timingScore: 78,
    tallies: {},
  }));

const today = new Date().toLocaleDateString('sv');

export const HISTORY = {
  practice: { msByDay: { [today]: 12 * 60_000 }, lastSongId: STARTER_ID },
  sessions: { sessions: [...sessions, findOne] },
  lessonResults: { results },
};
