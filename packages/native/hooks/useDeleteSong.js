import { confirm, showError } from '../stores/dialogs';
import { deleteOwnSong } from '../stores/ownSongs';
import { useTranslator } from './useTranslator';

/** Deletes an own song once the user agrees, after calling `onAgreed`. */
export const useDeleteSong = () => {
  const t = useTranslator();
  return async (song, onAgreed) => {
    const isAgreed = await confirm({
      title: t('songs.delete.title', { title: song.title }),
      text: t(`songs.delete.${song.source}`),
      confirmLabel: t('common.delete'),
    });
    if (!isAgreed) return;
    onAgreed?.();
    await deleteOwnSong(song).catch(showError);
  };
};
