import { audioPathOf, haveSameAudio, songOfEntry } from './entry.js';

const byId = (entries) => new Map(entries.map((entry) => [entry.id, entry]));

// A finished download must not rebuild thousands of songs, or redraw their rows.
const listedSongs = new WeakMap();

const listedSong = (entry) => {
  if (!listedSongs.has(entry)) listedSongs.set(entry, songOfEntry(entry));
  return listedSongs.get(entry);
};

/** An entry whose audio is on the device, with what may follow the manifest. */
const caughtUp = (held, listed) => {
  if (!listed) return held;
  // A map is only right for the audio that it was made on.
  const { title, artist, premium } = listed;
  return haveSameAudio(held, listed)
    ? { ...listed, download: held.download }
    : { ...held, title, artist, premium };
};

/** Downloaded entries with a manifest's corrections, to outlast that manifest. */
export const catchUpDownloads = (downloads, entries) => {
  const listed = byId(entries);
  return downloads.map((held) => caughtUp(held, listed.get(held.id)));
};

/**
 * The catalogue's songs by id: the manifest's `entries`, then whatever else the
 * device holds, among its `downloads` or as the app's `bundled` entry.
 * Those also say whether they are bundled, are withdrawn or have new audio.
 */
export const shelveSongs = ({ entries, downloads, bundled }) => {
  const listed = byId(entries);
  const shelf = new Map(entries.map((entry) => [entry.id, listedSong(entry)]));
  for (const held of [bundled, ...downloads]) {
    const entry = listed.get(held.id);
    const isBundled = held.id === bundled.id && haveSameAudio(held, bundled);
    const song = songOfEntry({
      ...caughtUp(isBundled ? bundled : held, entry),
      fileUri: downloads.includes(held) ? audioPathOf(held) : null,
      isBundled,
      isWithdrawn: !entry?.download,
      hasNewAudio: Boolean(entry?.download) && !haveSameAudio(held, entry),
    });
    shelf.set(held.id, song);
  }
  return shelf;
};

export const isRemovable = ({ downloaded, isBundled }) =>
  downloaded && !isBundled;

/** What stands between a dancer and a song's sound in the app, if anything. */
export const availabilityOf = (
  song,
  { isLocked, isDownloading, isOffline },
) => {
  if (isLocked) return 'locked';
  if (isDownloading) return 'downloading';
  if (song.fileUri || song.isBundled) return 'ready';
  if (!song.download) return 'linkOnly';
  return isOffline ? 'offline' : 'downloadable';
};

/** The free song to offer first: of one of `dances`, and at hand, if possible. */
export const starterSongOf = (songs, { dances, isOffline }) => {
  const choices = ['ready', 'downloadable'].flatMap((wanted) =>
    songs.filter(
      (song) =>
        availabilityOf(song, { isLocked: song.premium, isOffline }) === wanted,
    ),
  );
  return (
    choices.find(({ dance }) => dances.includes(dance)) ??
    choices[0] ??
    songs[0]
  );
};
