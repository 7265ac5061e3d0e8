import { looksLikeSharedMaps } from '@unocho/core/sharing';
import { MAX_AUDIO_BYTES } from '@unocho/core/songs';
import { withFiles } from '../../device/picker';
import { showMessage } from '../dialogs';
import { checkAudio } from '../ownSongs';
import { t } from '../profile';
import { placeFiles, reportPlaced, waitingSongs } from './findAudio';
import { importMaps, showLibrary } from './importMaps';
import { offerSong } from './offers';
import { explainingFailure } from './sheets';

const openAudio = async (files, navigation) => {
  const isForWaiting = waitingSongs().length > 0;
  const outcomes = isForWaiting ? await placeFiles(files) : [];
  const isNewSong =
    !isForWaiting || (outcomes.length === 1 && !outcomes[0].song);
  if (!isNewSong) {
    showLibrary(navigation);
    return reportPlaced(outcomes, navigation);
  }
  if (files.length > 1) showMessage(t('songs.add.oneAtATime'));
  const audio = await checkAudio(await files[0].read(MAX_AUDIO_BYTES));
  offerSong({ audio }, navigation);
};

/**
 * Opens the picker-shaped assets that another app handed over. Maps are
 * imported first, so that audio which came with them can find them.
 */
export const openFiles = (assets, navigation) =>
  explainingFailure(t('songs.audio.failed'), () =>
    withFiles(assets, async (files) => {
      const audioFiles = [];
      for (const file of files) {
        // A file that cannot be read is tried as audio, which says why.
        const read = await file.read(MAX_AUDIO_BYTES).catch(() => null);
        if (read && looksLikeSharedMaps(read))
          await importMaps(read, navigation);
        else audioFiles.push(file);
      }
      if (audioFiles.length) await openAudio(audioFiles, navigation);
    }),
  );
