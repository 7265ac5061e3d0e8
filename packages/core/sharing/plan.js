import { moveMap, plainText } from '../songs/index.js';
import { sharedPartOf } from './sharedSong.js';

// Moving a map from copy to copy rounds its times.
const ROUNDING_MS = 2;

/** What a song that is made from a shared one remembers it by. */
export const originOf = ({ id, title }) => id ?? title;

// All that a person made, except for the title and the times of the beats.
const outlineOf = (song) => {
  const { artist, dance, beatMap, sections } = sharedPartOf(song);
  return JSON.stringify([
    artist,
    dance,
    beatMap && [beatMap.anchors.map(([beat]) => beat), beatMap.restarts],
    sections.map(({ name, startCount, endCount }) => [
      name,
      startCount,
      endCount,
    ]),
  ]);
};

// Mine may have moved onto my own audio since, and its signature with it.
const haveSameTimes = (mine, theirs) => {
  const { signature } = theirs;
  if (signature && signature.rises !== mine.signature?.rises) return false;
  const { beatMap } = signature
    ? moveMap(theirs, signature, mine.signature)
    : theirs;
  return (
    beatMap.bpm.toFixed(1) === mine.beatMap.bpm.toFixed(1) &&
    beatMap.anchors.every(
      ([, ms], index) =>
        Math.abs(ms - mine.beatMap.anchors[index][1]) <= ROUNDING_MS,
    )
  );
};

// For two songs with one outline. A kept copy has a title of its own.
const isTwin = (mine, theirs) =>
  (sharedPartOf(mine).title === theirs.title ||
    (mine.importedAs === originOf(theirs) &&
      mine.title.startsWith(theirs.title))) &&
  (!theirs.link || theirs.link === mine.link) &&
  (!theirs.beatMap || haveSameTimes(mine, theirs));

const nameOf = ({ title, artist }) => plainText(`${title}\n${artist ?? ''}`);

// What makes two records the same song, the surest sign first.
const signsOf = (song, origin) =>
  [
    origin && `origin ${origin}`,
    song.id && `id ${song.id}`,
    song.link && `link ${song.link}`,
    `name ${nameOf(song)}`,
  ].filter(Boolean);

// A name alone is enough to offer a map, but not to leave a song out.
const signsToLookFor = (theirs) =>
  signsOf(theirs, originOf(theirs)).slice(0, theirs.beatMap ? undefined : -1);

// Gives `songsWith(key)`, in the library's order, which is newest first.
const indexBy = (songs, keysOf) => {
  const index = new Map();
  for (const song of songs) {
    for (const key of keysOf(song)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(song);
    }
  }
  return (key) => index.get(key) ?? [];
};

const withoutRepeats = (songs) => [
  ...new Map(songs.map((song) => [JSON.stringify(song), song])).values(),
];

/**
 * A plan sorts a file's songs into the `fresh` ones, the own songs that are
 * `known` to hold them already, and the `clashes`, each `{ mine, theirs }`,
 * that only the user can settle.
 */
export const planImport = (sharedSongs, ownSongs) => {
  const songsWith = indexBy(ownSongs, (song) => signsOf(song, song.importedAs));
  const outlines = new Map(ownSongs.map((song) => [song, outlineOf(song)]));
  const twinOf = (theirs) => {
    const outline = outlineOf(theirs);
    return signsOf(theirs, originOf(theirs))
      .flatMap(songsWith)
      .find((mine) => outlines.get(mine) === outline && isTwin(mine, theirs));
  };
  const pairs = withoutRepeats(sharedSongs).map((theirs) => ({
    theirs,
    twin: twinOf(theirs),
  }));
  const sharedIds = new Set(sharedSongs.map(({ id }) => id));
  const usedIds = new Set(ownSongs.map(({ id }) => id));
  // An own song answers for one of the file's, so that none replaces another.
  const matched = new Set(pairs.map(({ twin }) => twin));
  const matchFor = (theirs) =>
    signsToLookFor(theirs)
      .flatMap(songsWith)
      .filter((mine) => !matched.has(mine))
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
    } else if (twin || !theirs.beatMap) plan.known.push(mine);
    else plan.clashes.push({ mine, theirs });
  }
  return plan;
};
