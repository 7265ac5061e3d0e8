import { encodeWavInSteps } from '@unocho/core/audio';
import { Problem } from '@unocho/core/problems';
import { runInSlices } from '@unocho/core/slices';
import {
  DECODE_RATE_HZ,
  isTooLongToDecode,
  LONGEST_DECODE_MINUTES,
  outlineOf,
} from '@unocho/core/waveform';
import { decodeFile } from '../device/decoder';
import { cache, documents } from '../device/files';
import { findCopy, removeCopies, saveCopy } from './songCopies';
import { releasePlayers } from './openPlayers';

// Decodes that are waiting or running, and the last one that finished.
let jobs = [];
let queue = Promise.resolve();

const originalUriOf = async ({ fileUri }) => {
  const uri = fileUri && (await documents.uriOf(fileUri));
  if (!uri) throw new Problem('playback.problems.fileMissing');
  return uri;
};

const decode = async (song, isWanted) => {
  const uri = await originalUriOf(song);
  const decoded = await decodeFile(uri, DECODE_RATE_HZ).catch((cause) => {
    throw new Problem('playback.problems.undecodable', {}, { cause });
  });
  const channels = decoded.slice(0, 2);
  const outline = await runInSlices(outlineOf(channels));
  // A copy from before may be playing at this moment.
  if (await findCopy(song)) return outline;
  const wav = await runInSlices(
    encodeWavInSteps({ channels, sampleRate: DECODE_RATE_HZ }),
  );
  // With no room for the copy, the song still has its outline and still plays.
  if (isWanted()) await saveCopy(song, wav).catch(() => removeCopies(song));
  if (!isWanted()) await removeCopies(song);
  return outline;
};

const startJob = (song) => {
  if (isTooLongToDecode(song)) {
    const minutes = LONGEST_DECODE_MINUTES;
    throw new Problem('playback.problems.tooLong', { minutes });
  }
  const job = { song, isDone: false };
  // One at a time, so that two songs are never in memory together.
  job.outline = queue
    .then(() => decode(song, () => jobs.includes(job)))
    .then(
      (outline) => {
        jobs = jobs.filter(({ isDone }) => !isDone);
        job.isDone = true;
        return outline;
      },
      (error) => {
        jobs = jobs.filter((other) => other !== job);
        throw error;
      },
    );
  queue = Promise.allSettled([job.outline]).then(() => {});
  jobs.push(job);
  return job;
};

const jobFor = ({ fileUri }) =>
  jobs.findLast(({ song }) => song.fileUri === fileUri);

const copyPathOf = async (song) => {
  const found = await findCopy(song);
  if (found) return found;
  const job = jobFor(song);
  await (job && !job.isDone ? job : startJob(song)).outline;
  const made = await findCopy(song);
  if (!made) throw new Problem('playback.problems.noRoom');
  return made;
};

/** `{ mono, peaks }`, for the beat follower and for waveforms. */
export const loadSongOutline = async (song) =>
  (jobFor(song) ?? startJob(song)).outline;

/** The song as a 16-bit wav, to mix something into. */
export const loadSongWav = async (song) =>
  cache.readBytes(await copyPathOf(song));

/**
 * The file to play a song from. Players only guess at an mp3's length and at a
 * place in it, so it plays from its decoded copy wherever there can be one.
 */
export const openSongFile = async (song) => {
  const uri = await originalUriOf(song);
  if (!song.fileUri.endsWith('.mp3')) return { uri };
  try {
    return { uri: await cache.uriOf(await copyPathOf(song)) };
  } catch {
    return { uri, seeksRoughly: true, durationMs: song.durationMs };
  }
};

/** Gets a song ready ahead of time. What fails here is told when it is played. */
export const prepareSong = (song) => Promise.allSettled([openSongFile(song)]);

/** Stops a song wherever it plays, and removes what was made from its file. */
export const forgetSongAudio = async (song) => {
  releasePlayers(song.id);
  jobs = jobs.filter((job) => job.song.id !== song.id);
  await removeCopies(song);
};

/** Stops everything, and lets go of every file, so that all can be deleted. */
export const silenceAll = () => {
  releasePlayers();
  jobs = [];
};
