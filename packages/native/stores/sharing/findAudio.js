import { findMapsFor, isUsable } from '@unocho/core/alignment';
import { runInSlices } from '@unocho/core/slices';
import { MAX_AUDIO_BYTES, needsAudio } from '@unocho/core/songs';
import { logError } from '../../device/errorLog';
import { pickAssets, withFiles } from '../../device/picker';
import { AUDIO_TYPES, checkAudio, replaceAudio } from '../ownSongs';
import { t } from '../profile';
import { useSongs } from '../songs';
import { openCheck } from './changeSource';
import { ask, inTurn, listenToEach } from './sheets';
import { soundOfChosen } from './sound';

export const waitingSongs = () => useSongs.getState().songs.filter(needsAudio);

// What became of a file: `{ name, song, fit }` for each song that it is, or
// `{ name }` if it is none, with the `error` if it could not be used.
const placeFile = async ({ name, read }, signal) => {
  try {
    const audio = await checkAudio(await read(MAX_AUDIO_BYTES));
    const search = findMapsFor(await soundOfChosen(audio), waitingSongs());
    const found = (await runInSlices(search, { signal })) ?? [];
    for (const { song, map } of found.filter(isUsable)) {
      await replaceAudio(song, audio, map);
    }
    return found.length
      ? found.map(({ song, fit }) => ({ name, song, fit }))
      : [{ name }];
  } catch (error) {
    logError(error);
    return [{ name, error }];
  }
};

/** Gives each file to the waiting songs that it is, and resolves to the outcomes. */
export const placeFiles = async (files) =>
  (await listenToEach(files, placeFile))?.flat() ?? [];

export const reportPlaced = async (outcomes, navigation) => {
  if (!outcomes.length) return;
  const count = outcomes.filter(isUsable).length;
  const title = count
    ? t('sharing.found.title', { count })
    : t('sharing.found.nothing');
  const waiting = waitingSongs().length;
  const songId = await ask({ kind: 'found', title, outcomes, waiting });
  if (songId) openCheck(navigation, songId);
};

/** Asks for many audio files at once, and lets each find its map. */
export const findAudio = async (navigation) => {
  const assets = await pickAssets({ types: AUDIO_TYPES, multiple: true });
  await inTurn(async () =>
    reportPlaced(await withFiles(assets, placeFiles), navigation),
  );
};
