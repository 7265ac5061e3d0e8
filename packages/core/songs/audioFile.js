import * as v from 'valibot';
import { Problem } from '../problems/index.js';
import {
  isRf64,
  mp3DurationMs,
  withoutLeadingJunk,
  withTrueWavLength,
} from './containers.js';
import { DurationSchema } from './fields.js';
import { MEGABYTE } from './fileSize.js';
import {
  fragmentedDurationMs,
  hasMovingPicture,
  isMp4,
  isMp4CutOff,
} from './mp4.js';
import { detailsOf } from './tags.js';

export const MAX_AUDIO_BYTES = 50 * MEGABYTE;

const TAG_OPTIONS = { duration: true, skipCovers: true };

const extensionOf = (bytes, { container, codec = '' }) => {
  if (container === 'WAVE') return 'wav';
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return 'mp3';
  return isMp4(bytes) ? 'm4a' : null;
};

// The tag reader's names for what people know by others.
const EVERYDAY_NAMES = {
  'EBML/webm': 'WebM',
  'EBML/matroska': 'Matroska',
  'ASF/audio': 'Windows Media',
  MPEG: 'mp2',
  'MPEG-4/AAC': 'AAC',
  ALAC: 'Apple Lossless (ALAC)',
};

const everydayName = (name) =>
  EVERYDAY_NAMES[name] ?? name.replace(/[<>]/g, '');

const refusalOf = (name, reason, details, cause) =>
  new Problem(`songs.problems.file.${reason}`, { name, ...details }, { cause });

const durationOf = (bytes, extension, format) => {
  if (extension === 'mp3') return Math.round(mp3DurationMs(bytes));
  const fragmentedMs = extension === 'm4a' ? fragmentedDurationMs(bytes) : null;
  return Math.ceil(fragmentedMs ?? format.duration * 1000);
};

const readTags = async (bytes, parseBuffer) => {
  // Voice recorders give their m4a a brand that would be taken for a video's.
  const mimeType = isMp4(bytes) ? 'audio/mp4' : undefined;
  try {
    return { bytes, ...(await parseBuffer(bytes, mimeType, TAG_OPTIONS)) };
  } catch (error) {
    const isUnknown = error.name === 'CouldNotDetermineFileTypeError';
    const clean = isUnknown && withoutLeadingJunk(bytes);
    if (!clean) throw error;
    return readTags(clean, parseBuffer);
  }
};

/**
 * Judges a file by its content, never by its name, and reads its tags. The
 * `bytes` that it gives are the ones to store: mended, where they had to be.
 */
export const inspectAudio = async ({ name, bytes: picked }) => {
  const refusal = (...cause) => refusalOf(name, ...cause);
  if (!picked.length) throw refusal('empty');
  if (isMp4(picked) && isMp4CutOff(picked)) throw refusal('cutOff');
  if (isRf64(picked)) throw refusal('unsupported', { format: 'RF64' });

  // Pinned: 11.16 imports a default that Metro's bundles do not have.
  const { parseBuffer } = await import('music-metadata');
  const tags = await readTags(withTrueWavLength(picked), parseBuffer).catch(
    (cause) => {
      throw refusal('notAudio', {}, cause);
    },
  );
  const { bytes, format } = tags;
  if (isMp4(bytes) ? hasMovingPicture(bytes) : format.hasVideo)
    throw refusal('video');
  if (!format.container) throw refusal('notAudio');
  if (format.container.startsWith('ADTS')) throw refusal('bareAac');
  const extension = extensionOf(bytes, format);
  if (!extension) {
    throw refusal('unsupported', { format: everydayName(format.container) });
  }
  const durationMs = durationOf(bytes, extension, format);
  if (!v.is(DurationSchema, durationMs)) throw refusal('notAudio');

  const { codec } = format;
  return { bytes, extension, codec, durationMs, ...detailsOf(name, tags) };
};

/** The Problem to give for inspected audio that this device's player refuses. */
export const unplayable = ({ name, extension, codec = extension }, cause) =>
  extension === 'wav'
    ? refusalOf(name, 'compressedWav', {}, cause)
    : refusalOf(name, 'unplayable', { codec: everydayName(codec) }, cause);
