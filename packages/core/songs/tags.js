import { wavTagOf } from './containers.js';
import { MAX_TITLE_LENGTH } from './fields.js';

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

/** A song's title and artist: from the file's `tags`, or else from its name. */
export const detailsOf = (fileName, tags) => {
  // The tag reader takes a wav's own tags for ASCII, which garbles every accent.
  const reread = (text) => {
    const own = tags.native.exif?.find(({ value }) => value === text);
    const read = own ? wavTagOf(tags.bytes, own.id) : text;
    return read?.includes('\ufffd') ? '' : read;
  };
  const named = detailsInName(fileName);
  return {
    title: tidy(reread(tags.common.title)) || tidy(named.title),
    artist: tidy(reread(artistIn(tags))) || tidy(named.artist),
  };
};
