import { useSong } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';

/** The song or songs that a saved round was played to. Null for the band. */
export const useMusicName = ({ songId, songIds = songId ? [songId] : [] }) => {
  const t = useTranslator();
  const song = useSong(songIds[0]);
  if (!songIds.length) return null;
  if (songIds.length > 1)
    return t('trainer.songs.several', { songs: songIds.length });
  return song?.title ?? t('trainer.songs.deleted');
};
