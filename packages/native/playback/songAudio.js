import { encodeWavInSteps, framesIn, wavReader } from '@unocho/core/audio';
import { Problem } from '@unocho/core/problems';
import {
  createOutline,
  DECODE_RATE_HZ,
  isTooLongToDecode,
  LONGEST_DECODE_MINUTES,
  MONO_RATE_HZ,
} from '@unocho/core/waveform';
import { logError } from '../device/errorLog';
import { cache } from '../device/files';
import { forEachPiece, runAudioWork } from './audioWork';
import { releasePlayers } from './openPlayers';
import { findCopy, removeCopies, saveCopy } from './songCopies';
import {
  decodesInPieces,
  isMp3,
  openDecoder,
  originalUriOf,
} from './songDecoder';

let queue = Promise.resolve();
// Each is `{ song, result }`: the copies being made, and the last outline.
let copying = [];
let outlining = null;

// One at a time, so that two songs are never in memory together.
const inTurn = async (song, work) => {
  if (isTooLongToDecode(song)) {
    const minutes = LONGEST_DECODE_MINUTES;
    throw new Problem('playback.problems.tooLong', { minutes });
  }
  const result = queue.then(work);
  queue = result.then(() => {}, logError);
  return result;
};

const openAsWav = async (song) => {
  const { read, ...format } = await openDecoder(song);
  const encode = (channels) =>
    runAudioWork(encodeWavInSteps({ ...format, channels }));
  return { ...format, read: (fromMs, toMs) => read(fromMs, toMs).then(encode) };
};

const startCopy = (song) => {
  const job = { song };
  const isWanted = () => copying.includes(job);
  const make = async () => saveCopy(song, await openAsWav(song), isWanted);
  job.result = findCopy(song)
    .then((found) => found ?? inTurn(song, make))
    .finally(() => (copying = copying.filter((other) => other !== job)));
  copying.push(job);
  return job;
};

const copyPathOf = (song) =>
  (copying.find((job) => job.song.fileUri === song.fileUri) ?? startCopy(song))
    .result;

/** A reader of the song's wav copy, which is made if there is none. */
export const openSongCopy = async (song) => {
  const path = await copyPathOf(song);
  return wavReader((from, to) => cache.readPart(path, from, to));
};

/** A 16-bit wav of a span of the song, which is silent past either end. */
export const loadSongExcerpt = async (song, fromMs, lengthMs) => {
  const readSpan = (reader) => reader.read(fromMs, fromMs + lengthMs);
  return decodesInPieces(song) && !(await findCopy(song))
    ? inTurn(song, () => openAsWav(song).then(readSpan))
    : openSongCopy(song).then(readSpan);
};

/**
 * The file to play a song from. Players only guess at an mp3's length and at a
 * place in it, so it plays from its decoded copy wherever there can be one.
 */
export const openSongFile = async (song) => {
  const [uri, copyPath] = await Promise.all([
    originalUriOf(song),
    isMp3(song) && copyPathOf(song).catch(() => null),
  ]);
  if (copyPath) return { uri: await cache.uriOf(copyPath) };
  return isMp3(song)
    ? { uri, seeksRoughly: true, durationMs: song.durationMs }
    : { uri };
};

/** Gets a song ready ahead of time. What fails here is told when it is played. */
export const prepareSong = (song) => Promise.allSettled([openSongFile(song)]);

/** `{ mono, peaks }` of `{ fileUri, durationMs }`. Nothing of it is kept. */
export const decodeOutline = (file) =>
  inTurn(file, async () => {
    const { durationMs, sampleRate, read } = await openDecoder(
      file,
      DECODE_RATE_HZ,
    );
    const outline = createOutline(framesIn(durationMs, MONO_RATE_HZ));
    await forEachPiece(durationMs, async (fromMs, toMs) => {
      const channels = await read(fromMs, toMs);
      await runAudioWork(outline.add({ channels, sampleRate }, fromMs));
    });
    return outline.result();
  });

/** The outline of a song that is about to be played, for waveforms and analysis. */
export const loadSongOutline = (song) => {
  if (outlining?.song.fileUri !== song.fileUri) {
    // The song is made playable first, since that is what the user waits for.
    const result = prepareSong(song).then(() => decodeOutline(song));
    outlining = { song, result };
    result.catch(() => {
      if (outlining?.result === result) outlining = null;
    });
  }
  return outlining.result;
};

/** Stops a song wherever it plays, and removes what was made from its file. */
export const forgetSongAudio = async (song) => {
  releasePlayers(song.id);
  copying = copying.filter((job) => job.song.id !== song.id);
  if (outlining?.song.id === song.id) outlining = null;
  await removeCopies(song);
};

/** Stops everything, and lets go of every file, so that all can be deleted. */
export const silenceAll = () => {
  releasePlayers();
  copying = [];
  outlining = null;
};
