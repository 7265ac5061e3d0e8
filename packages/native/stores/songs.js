import { emptyMap, SongSchema } from '@unocho/core/songs';
import { isTooLongToDecode } from '@unocho/core/waveform';
import * as v from 'valibot';
import { DECODES_BARE_MP3_FRAMES } from '../device/decoder';
import { isMp3 } from '../playback/songDecoder';
import { createSavedStore } from './savedStore';

const mp3MapsOf = (songs) =>
  Object.fromEntries(
    songs
      .filter(
        (song) => song?.beatMap && isMp3(song) && !isTooLongToDecode(song),
      )
      .map(({ id, firstBeatMs }) => [id, firstBeatMs]),
  );

/** The user's own songs, newest first. */
export const useSongs = createSavedStore({
  name: 'songs',
  schema: v.object({
    songs: v.array(SongSchema),
    // The `firstBeatMs`, by song id, of maps that lateMaps.js has yet to move.
    lateMaps: v.optional(v.record(v.string(), v.number())),
  }),
  migrations: [
    // Version 2 keeps more with a map, which version 1 would drop unseen.
    ({ songs }) => ({
      songs: songs.map((song) => ({ ...emptyMap(), ...song })),
      ...(DECODES_BARE_MP3_FRAMES && { lateMaps: mp3MapsOf(songs) }),
    }),
  ],
  initial: () => ({ songs: [] }),
});

export const ownSongById = (id) =>
  useSongs.getState().songs.find((song) => song.id === id);

/** Adds or replaces songs by id. Throws on one that could not be read back. */
export const saveSongs = (changed) => {
  const byId = new Map(
    changed.map((song) => [song.id, v.parse(SongSchema, song)]),
  );
  const kept = useSongs.getState().songs.map((song) => {
    const replacement = byId.get(song.id);
    byId.delete(song.id);
    return replacement ?? song;
  });
  return useSongs.setState({ songs: [...byId.values(), ...kept] });
};

export const saveSong = (song) => saveSongs([song]);

export const dropSong = (id) =>
  useSongs.setState({
    songs: useSongs.getState().songs.filter((song) => song.id !== id),
  });
