import * as v from 'valibot';
import { Problem } from '../problems/index.js';
import {
  isMp4,
  isMp4CutOff,
  isRf64,
  mp3DurationMs,
  withoutLeadingJunk,
  withTrueWavLength,
} from './containers.js';
import { MEGABYTE } from './fileSize.js';
import { DurationSchema, MAX_TITLE_LENGTH } from './fields.js';

export const MAX_AUDIO_BYTES = 50 * MEGABYTE;

const TAG_OPTIONS = { duration: true, skipCovers: true };

const extensionOf = (bytes, { container, codec = '' }) => {
  if (container === 'WAVE') return 'wav';
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return 'mp3';
  return isMp4(bytes) ? 'm4a' : null;
};

const tidy = (text = '') =>
  [...text.normalize('NFC').replace(/\s+/g, ' ').trim()]
    .slice(0, MAX_TITLE_LENGTH)
    .join('');

// "03 - Orquesta - Son_del_Puerto.mp3", but "20 años.mp3" keeps its number.
const detailsInName = (fileName) => {
  const [first, ...rest] = fileName
    .replace(/\.\w{2,4}$/, '')
    .replaceAll('_', ' ')
    .replace(/^(0\d[\s.-]+|\d{1,2}\s*[.-]\s+)(?=\S)/, '')
    .split(/ [-–] /);
  return rest.length
    ? { artist: first, title: rest.join(' - ') }
    : { title: first };
};

// ID3 splits "A / B" into two artists; a wav's own tag keeps them together.
const artistIn = ({ common: { artist }, native }) =>
  native.exif?.find(
    ({ id, value }) => id === 'IART' && value.startsWith(artist),
  )?.value ?? artist;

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
  const refusal = (reason, details, cause) =>
    new Problem(
      `songs.problems.file.${reason}`,
      { name, ...details },
      { cause },
    );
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
  if (format.hasVideo) throw refusal('video');
  if (!format.container) throw refusal('notAudio');
  const extension = extensionOf(bytes, format);
  if (!extension) throw refusal('unsupported', { format: format.container });
  const durationMs =
    extension === 'mp3'
      ? Math.round(mp3DurationMs(bytes))
      : Math.ceil(format.duration * 1000);
  if (!v.is(DurationSchema, durationMs)) throw refusal('notAudio');

  const named = detailsInName(name);
  return {
    bytes,
    extension,
    codec: format.codec,
    durationMs,
    title: tidy(tags.common.title) || tidy(named.title),
    artist: tidy(artistIn(tags)) || tidy(named.artist),
  };
};
