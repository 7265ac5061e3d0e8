import { useEffect, useSyncExternalStore } from 'react';
import { onCatalogueChange } from '../stores/catalogue';
import { nextSongOf, unpackBundledSong } from '../stores/countAlong/nextSong';
import { useSongs } from '../stores/songs';

const onLibraryChange = (listener) => {
  const stops = [useSongs.subscribe(listener), onCatalogueChange(listener)];
  return () => stops.forEach((stop) => stop());
};

/** What can play after a song, or null. */
export const useNextSong = (song) => {
  useEffect(() => {
    unpackBundledSong(song.dance);
  }, [song.dance]);
  return useSyncExternalStore(onLibraryChange, () => nextSongOf(song));
};
