import { songAfter } from '@unocho/core/counting';
import { useSongs } from '../stores/songs';
import { useLocks } from './useLocks';
import { useCatalogueSongs } from './useSong';

/** What can play after a song, or null. */
export const useNextSong = (song) =>
  songAfter(song, [...useSongs().songs, ...useCatalogueSongs()], useLocks());
