import { useSongs } from '../stores/songs';

export const useSong = (id) =>
  useSongs(({ songs }) => songs.find((song) => song.id === id));
