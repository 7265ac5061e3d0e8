import { readMp3 } from '@unocho/core/audio';
import { moveMap, withBeatMap } from '@unocho/core/songs';
import { documents } from '../device/files';
import { useSongs } from './songs';

// Only the beats move, since a signature would have been made from today's sound.
const withoutLead = (song, leadMs) => {
  const from = (startMs) => ({ startMs, endMs: startMs + 1000 });
  return withBeatMap(song, moveMap(song, from(leadMs), from(0)).beatMap);
};

/**
 * On a phone, version 1 played an mp3 with its lead, usually 51 ms of silence.
 * Moves each map of that time by its file's lead, so that it sounds as it did.
 * A song whose file is missing waits for a later launch.
 */
export const moveLateMaps = async () => {
  const { songs, lateMaps } = useSongs.getState();
  if (!lateMaps) return;
  // A map that has been changed since was made against today's sound.
  const isLate = ({ id, firstBeatMs }) => lateMaps[id] === firstBeatMs;
  const leadsMs = new Map();
  for (const { id, fileUri } of songs.filter(isLate)) {
    const bytes = fileUri && (await documents.readBytes(fileUri));
    if (bytes) leadsMs.set(id, Math.round(readMp3(bytes)?.leadMs ?? 0));
  }
  if (!leadsMs.size) return;

  const moved = (song) =>
    isLate(song) && leadsMs.get(song.id)
      ? withoutLead(song, leadsMs.get(song.id))
      : song;
  await useSongs.setState({
    songs: useSongs.getState().songs.map(moved),
    lateMaps: Object.fromEntries(
      Object.entries(lateMaps).filter(([id]) => !leadsMs.has(id)),
    ),
  });
};
