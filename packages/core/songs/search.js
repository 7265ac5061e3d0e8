/** Text with its case and accents dropped, for comparing. */
export const plainText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

// A changed song is a new object, so its text is never stale.
const searchTexts = new WeakMap();

const searchTextOf = (song) => {
  if (!searchTexts.has(song)) {
    searchTexts.set(song, plainText(`${song.title} ${song.artist ?? ''}`));
  }
  return searchTexts.get(song);
};

/** The songs of a dance, if one is given, that hold every word of the query. */
export const searchSongs = (songs, { query, dance }) => {
  const words = plainText(query).split(/\s+/).filter(Boolean);
  return songs.filter(
    (song) =>
      (!dance || song.dance === dance) &&
      words.every((word) => searchTextOf(song).includes(word)),
  );
};
