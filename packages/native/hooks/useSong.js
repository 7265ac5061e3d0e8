import { starterSongOf } from '@unocho/core/catalogue';
import { useSyncExternalStore } from 'react';
import { catalogueSongs, onCatalogueChange } from '../stores/catalogue';
import { useProfile } from '../stores/profile';
import { useSongs } from '../stores/songs';
import { useIsOffline } from './useAvailability';

export const useCatalogueSongs = () => {
  const songs = useSyncExternalStore(onCatalogueChange, catalogueSongs);
  return [...songs.values()];
};

/** An own song or a catalogue song. */
export const useSong = (id) => {
  const own = useSongs(({ songs }) => songs.find((song) => song.id === id));
  const listed = useSyncExternalStore(onCatalogueChange, () =>
    catalogueSongs().get(id),
  );
  return own ?? listed;
};

/** A song for the first day, of the dancer's own dance if one can be had. */
export const useStarterSong = () =>
  starterSongOf(useCatalogueSongs(), {
    dances: useProfile(({ danceFocus }) => danceFocus),
    isOffline: useIsOffline(),
  });
