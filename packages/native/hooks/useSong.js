import { starterSongOf } from '@unocho/core/catalogue';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import {
  BUNDLED_ENTRY,
  catalogueSongs,
  onCatalogueChange,
} from '../stores/catalogue';
import { downloadSong } from '../stores/downloads';
import { useProfile } from '../stores/profile';
import { useSongs } from '../stores/songs';
import { useIsOffline } from './useAvailability';
import { useLocks } from './useLocks';

export const useCatalogueSongs = () => {
  const songs = useSyncExternalStore(onCatalogueChange, catalogueSongs);
  return useMemo(() => [...songs.values()], [songs]);
};

/** An own song or a catalogue song. */
export const useSong = (id) => {
  const own = useSongs(({ songs }) => songs.find((song) => song.id === id));
  const listed = useSyncExternalStore(onCatalogueChange, () =>
    catalogueSongs().get(id),
  );
  return own ?? listed;
};

/** The marked, unlocked songs that play in the app with no connection. */
export const usePlayableSongs = () => {
  const ownSongs = useSongs(({ songs }) => songs);
  const listed = useCatalogueSongs();
  const isLocked = useLocks();
  // The song inside the app gets its file when it is first wanted.
  useEffect(() => {
    const song = catalogueSongs().get(BUNDLED_ENTRY.id);
    if (song.isBundled) downloadSong(song);
  }, []);
  return useMemo(
    () =>
      [...ownSongs, ...listed].filter(
        (song) => song.beatMap && song.fileUri && !isLocked(song),
      ),
    [ownSongs, listed, isLocked],
  );
};

/** A song for the first day, of the dancer's own dance if one can be had. */
export const useStarterSong = () =>
  starterSongOf(useCatalogueSongs(), {
    dances: useProfile(({ danceFocus }) => danceFocus),
    isOffline: useIsOffline(),
  });
