import { obstacleOf } from '@unocho/core/training';
import { useSongs } from '../stores/songs';
import { useLocks } from './useLocks';
import { useCatalogueSongs } from './useSong';

/** The songs that are `ready` for a mode, and the `obstacles` of the rest, by song. */
export const useTrainingSongs = (mode) => {
  const own = useSongs(({ songs }) => songs);
  const listed = useCatalogueSongs();
  const isLocked = useLocks();
  const songs = [...own, ...listed];
  const obstacles = new Map(
    songs
      .map((song) => [song, obstacleOf(song, mode, isLocked(song))])
      .filter(([, obstacle]) => obstacle),
  );
  return { ready: songs.filter((song) => !obstacles.has(song)), obstacles };
};
