import { haveSameMap } from '../songs/index.js';
import { withNewBeats } from './sections.js';

/**
 * A song with its 1 at `ms`, by `withOneThroughout` or `withOneFrom`. It is the
 * very same song if that is a 1 already.
 */
export const resynced = (song, withOne, ms) => {
  const beatMap = withOne(song.beatMap, ms);
  return beatMap === song.beatMap ? song : withNewBeats(song, beatMap);
};

/** What changes in a session when its song is saved. Only a new map ends a re-sync. */
export const sessionAfterSave = (session, savedSong) => {
  if (!haveSameMap(savedSong, session.savedSong))
    return { song: savedSong, savedSong, resyncedAtMs: null };
  // The beats that are being counted stay, so the voice is not mixed again.
  const { beatMap } = session.song;
  const song =
    session.resyncedAtMs === null
      ? { ...savedSong, beatMap }
      : withNewBeats(savedSong, beatMap);
  return { song, savedSong };
};
