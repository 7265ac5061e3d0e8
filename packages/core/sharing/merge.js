import { plainText } from '../songs/index.js';
import { sharedPartOf, songFromShared } from './sharedSong.js';

// The length is left out: it changes when a song is given its audio.
const contentOf = (song) =>
  JSON.stringify({ ...sharedPartOf(song), id: null, durationMs: null });

// What makes two records the same song, the surest sign first.
const signsOf = ({ id, link, title, artist }) =>
  [
    id && `id ${id}`,
    link && `link ${link}`,
    `name ${plainText(`${title}\n${artist ?? ''}`)}`,
  ].filter(Boolean);

const hasNothingNew = (mine, theirs) =>
  !theirs.beatMap ||
  contentOf(mine) === contentOf({ ...theirs, link: theirs.link ?? mine.link });

const withoutRepeats = (songs) => [
  ...new Map(songs.map((song) => [song.id + contentOf(song), song])).values(),
];

/**
 * Sorts a file's songs into the `fresh` ones, the own songs that are `known`
 * to hold them already, and the `clashes` that only the user can settle.
 */
export const planImport = (sharedSongs, ownSongs) => {
  const byContent = new Map(ownSongs.map((song) => [contentOf(song), song]));
  const pairs = withoutRepeats(sharedSongs).map((theirs) => ({
    theirs,
    twin: byContent.get(contentOf(theirs)),
  }));
  const bySign = new Map(
    ownSongs.flatMap((song) => signsOf(song).map((sign) => [sign, song])),
  );
  const sharedIds = new Set(sharedSongs.map(({ id }) => id));
  const usedIds = new Set(ownSongs.map(({ id }) => id));
  // An own song answers for one of the file's, so that none replaces another.
  const matched = new Set(pairs.map(({ twin }) => twin));
  const matchFor = (theirs) =>
    signsOf(theirs)
      .map((sign) => bySign.get(sign))
      .filter((mine) => mine && !matched.has(mine))
      .find(({ id }) => id === theirs.id || !sharedIds.has(id));

  const plan = { fresh: [], known: [], clashes: [] };
  for (const { theirs, twin } of pairs) {
    const mine = twin ?? matchFor(theirs);
    matched.add(mine);
    if (!mine) {
      plan.fresh.push(
        usedIds.has(theirs.id) ? { ...theirs, id: null } : theirs,
      );
      usedIds.add(theirs.id);
    } else if (twin || hasNothingNew(mine, theirs)) plan.known.push(mine);
    else plan.clashes.push({ mine, theirs });
  }
  return plan;
};

// Their details and map, on the audio or link that is already here.
const replaced = ({ mine, theirs }, newId) => {
  const { id, source, fileUri, durationMs, downloaded, createdAt } = mine;
  return {
    ...songFromShared({ ...theirs, id, link: theirs.link ?? mine.link }, newId),
    ...(fileUri && { source, fileUri, durationMs, downloaded }),
    createdAt,
  };
};

const SETTLEMENTS = {
  keepMine: () => [],
  keepBoth: ({ theirs }, newId) =>
    songFromShared({ ...theirs, id: null }, newId),
  replace: replaced,
};

/** The songs to save, given keepMine, keepBoth or replace for each clash. */
export const songsToImport = ({ fresh, clashes }, choices, newId) => [
  ...fresh.map((shared) => songFromShared(shared, newId)),
  ...clashes.flatMap((clash, index) =>
    SETTLEMENTS[choices[index]](clash, newId),
  ),
];
