import { confirm, showError } from '../stores/dialogs';
import { removeDownload } from '../stores/downloads';
import { useTranslator } from './useTranslator';

/** Removes a download once the user agrees. */
export const useRemoveDownload = () => {
  const t = useTranslator();
  return async (song, onGone) => {
    const isAgreed = await confirm({
      title: t('catalogue.remove.title', { title: song.title }),
      text: t(`catalogue.remove.${song.isWithdrawn ? 'forGood' : 'forNow'}`),
      confirmLabel: t('catalogue.remove.confirm'),
    });
    if (!isAgreed) return;
    if (song.isWithdrawn) onGone?.();
    await removeDownload(song).catch(showError);
  };
};
