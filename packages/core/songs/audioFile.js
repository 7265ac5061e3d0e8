import { Problem } from '../problems/index.js';
import { MEGABYTE } from './format.js';
import { MAX_TITLE_LENGTH } from './schema.js';

export const MAX_AUDIO_BYTES = 50 * MEGABYTE;

const extensionOf = ({ container = '', codec = '' }) => {
  if (container === 'WAVE') return 'wav';
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return 'mp3';
  // An MPEG-4 file's container is given as the list of its brands.
  if (/M4A|mp4[12]|iso[m2-9]/.test(container)) return 'm4a';
  return null;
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

/** Judges a file by its content, never by its name, and reads its tags. */
export const inspectAudio = async ({ name, bytes }) => {
  const refusal = (reason, details, cause) =>
    new Problem(
      `songs.problems.file.${reason}`,
      { name, ...details },
      { cause },
    );
  if (!bytes.length) throw refusal('empty');

  // Pinned: 11.16 imports a default that Metro's bundles do not have.
  const { parseBuffer } = await import('music-metadata');
  const tags = await parseBuffer(bytes, undefined, {
    duration: true,
    skipCovers: true,
  }).catch((cause) => {
    throw refusal('notAudio', {}, cause);
  });
  const { format } = tags;
  if (format.hasVideo) throw refusal('video');
  if (!format.container) throw refusal('notAudio');
  const extension = extensionOf(format);
  if (!extension) throw refusal('unsupported', { format: format.container });
  if (!(format.duration > 0)) throw refusal('notAudio');

  const named = detailsInName(name);
  return {
    extension,
    codec: format.codec,
    durationMs: Math.ceil(format.duration * 1000),
    title: tidy(tags.common.title) || tidy(named.title),
    artist: tidy(artistIn(tags)) || tidy(named.artist),
  };
};
