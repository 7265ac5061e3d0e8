import { mayBeAnotherEdit, plainText } from '../songs/index.js';
import { fitBySignature, lineUp } from './lineUp.js';
import { indexCopy } from './search.js';

const wordsOf = (text) =>
  ` ${plainText(text)
    .match(/[\p{L}\p{N}]+/gu)
    ?.join(' ')} `;

// The longest title wins, so that "Son" does not take "Son del Puerto.mp3".
const namedBy = (songs, { title, name }) =>
  songs
    .filter((song) => wordsOf(`${title} ${name}`).includes(wordsOf(song.title)))
    .sort((a, b) => b.title.length - a.title.length)[0];

const asLongAs = (songs, audio) => {
  const alike = songs.filter(
    (song) => song.beatMap && song.durationMs && !mayBeAnotherEdit(song, audio),
  );
  return alike.length === 1 ? alike[0] : undefined;
};

/**
 * Which of the songs that wait for audio a file is, as fittings that each have
 * their `song`. There can be several, since one song may have two maps. A song
 * with no signature is known only by the file's `title` and `name`, or its length.
 */
export function* findMapsFor(audio, songs) {
  const signed = songs.filter(({ signature }) => signature && audio.mono);
  const copy = signed.length > 0 && (yield* indexCopy(audio.mono));
  const found = [];
  for (const song of signed) {
    const fitting = yield* fitBySignature(song, copy);
    if (fitting.fit !== 'other') found.push({ song, ...fitting });
  }
  if (found.length) return found;

  const others = songs.filter((song) => !signed.includes(song));
  const song = namedBy(others, audio) ?? asLongAs(others, audio);
  const fitting = song && (yield* lineUp(song, audio));
  return fitting && fitting.fit !== 'other' ? [{ song, ...fitting }] : [];
}
