import { MAX_TITLE_LENGTH, plainText } from '../songs/index.js';
import { originOf } from './plan.js';
import { songFromShared } from './sharedSong.js';

// "Son", then "Son (imported)", then "Son (imported 2)".
const freeTitle = (title, label, takenTitles) => {
  let free = title;
  for (let copy = 1; takenTitles.has(plainText(free)); copy++) {
    const suffix = ` (${label}${copy > 1 ? ` ${copy}` : ''})`;
    free =
      [...title].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix;
  }
  return free;
};

const keptBeside = ({ theirs }, { newId, copyLabel, takenTitles }) => {
  const title = freeTitle(theirs.title, copyLabel, takenTitles);
  takenTitles.add(plainText(title));
  const importedAs = originOf(theirs);
  return songFromShared({ ...theirs, id: null, importedAs, title }, newId);
};

// Their details and map, on the audio or link that is already here.
const replaced = ({ mine, theirs }, { newId, takenTitles }) => {
  const { id, source, fileUri, durationMs, downloaded, createdAt } = mine;
  const theirTitle = plainText(theirs.title);
  const isAnothers =
    takenTitles.has(theirTitle) && theirTitle !== plainText(mine.title);
  const shared = {
    ...theirs,
    id,
    importedAs: id === theirs.id ? theirs.importedAs : originOf(theirs),
    title: isAnothers ? mine.title : theirs.title,
    link: theirs.link ?? mine.link,
  };
  return {
    ...songFromShared(shared, newId),
    ...(fileUri && { source, fileUri, durationMs, downloaded }),
    createdAt,
  };
};

const SETTLEMENTS = {
  keepMine: () => [],
  keepBoth: keptBeside,
  replace: replaced,
};

/**
 * The songs to save for a plan in which each clash has a `choice`: keepMine,
 * keepBoth or replace. A second song of one title gets `copyLabel` after it.
 */
export const songsToImport = (
  { fresh, clashes },
  ownSongs,
  { newId, copyLabel },
) => {
  const takenTitles = new Set(ownSongs.map(({ title }) => plainText(title)));
  return [
    ...fresh.map((shared) => songFromShared(shared, newId)),
    ...clashes.flatMap((clash) =>
      SETTLEMENTS[clash.choice](clash, { newId, copyLabel, takenTitles }),
    ),
  ];
};
