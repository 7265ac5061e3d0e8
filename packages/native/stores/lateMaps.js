import { id3LengthOf, readMp3 } from '@unocho/core/audio';
import { withoutLead } from '@unocho/core/songs';
import { documents } from '../device/files';
import { useSongs } from './songs';

// The lead is declared in the first frame, which this much holds many times over.
const PART_BYTES = 32_768;

/** An mp3's lead in whole ms, or null if its file is missing. */
const readLeadMs = async (path) => {
  const partFrom = (at) => documents.readPart(path, at, at + PART_BYTES);
  const tag = path && (await partFrom(0));
  if (!tag) return null;
  // Some files have a long run of padding between their tag and their sound.
  const mp3 =
    readMp3(await partFrom(id3LengthOf(tag))) ??
    readMp3(await documents.readBytes(path));
  return Math.round(mp3?.leadMs ?? 0);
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
    const leadMs = await readLeadMs(fileUri);
    if (leadMs !== null) leadsMs.set(id, leadMs);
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
