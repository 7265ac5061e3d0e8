import { songAfter } from '@unocho/core/counting';
import { isLocked } from '@unocho/core/premium';
import { BUNDLED_ENTRY, catalogueSongs } from '../catalogue';
import { downloadSong } from '../downloads';
import { useEntitlements } from '../entitlements';
import { useSongs } from '../songs';

const playsInApp = (song) =>
  song.beatMap &&
  song.fileUri &&
  !isLocked(song, useEntitlements.getState().entitlements);

/** The next song of that dance that plays with no connection, or null. */
export const nextSongOf = (song) =>
  songAfter(
    song,
    [...useSongs.getState().songs, ...catalogueSongs().values()].filter(
      playsInApp,
    ),
  );

/** The song inside the app gets its file only once it may come next. */
export const unpackBundledSong = async (dance) => {
  const song = catalogueSongs().get(BUNDLED_ENTRY.id);
  if (song.isBundled && song.dance === dance) await downloadSong(song);
};
