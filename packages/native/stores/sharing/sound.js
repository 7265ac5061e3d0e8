import { makeSignature } from '@unocho/core/alignment';
import { runInSlices } from '@unocho/core/slices';
import { documents } from '../../device/files';
import { decodeOutline, loadSongOutline } from '../../playback';
import { newAudioFile, notStored } from '../ownSongs';
import { ownSongById, saveSong } from '../songs';
import { listenToEach } from './sheets';

// Audio that is missing, too long or undecodable is judged by its length alone.
const monoOf = (outline) =>
  outline.then(
    ({ mono }) => mono,
    () => null,
  );

/** A song's stored audio as core/alignment takes it. */
export const soundOfSong = async (song) => ({
  durationMs: song.durationMs,
  mono: await monoOf(decodeOutline(song)),
});

/** Chosen audio as core/alignment takes it. */
export const soundOfChosen = async ({ bytes, ...audio }) => {
  // Phones decode only from a file.
  const file = newAudioFile(audio);
  try {
    await documents.write(file.fileUri, bytes);
    return { ...audio, ...(await soundOfSong(file)) };
  } catch (cause) {
    throw notStored(cause);
  } finally {
    await documents.remove(file.fileUri);
  }
};

const needsSignature = ({ fileUri, beatMap, signature }) =>
  fileUri && beatMap && !signature;

/** Gives a mapped song the signature of its audio, unless it has one. */
export const signSong = async (id, loadOutline = loadSongOutline) => {
  const song = ownSongById(id);
  const mono =
    song && needsSignature(song) && (await monoOf(loadOutline(song)));
  const signature = mono && (await runInSlices(makeSignature(mono)));
  const latest = ownSongById(id);
  if (signature && latest?.fileUri === song.fileUri && needsSignature(latest)) {
    await saveSong({ ...latest, signature });
  }
};

/** Signs the songs that need it, and resolves to them all, or to null if stopped. */
export const signSongs = async (songs) => {
  const unsigned = songs
    .filter(needsSignature)
    .map(({ id, title }) => ({ id, name: title }));
  const signed = await listenToEach(unsigned, ({ id }) =>
    signSong(id, decodeOutline),
  );
  return (
    signed &&
    songs.map((song) => (needsSignature(song) && ownSongById(song.id)) || song)
  );
};
