import { haveSameMap } from '@unocho/core/songs';
import { useRef } from 'react';
import { afterPaint } from '../device/afterPaint';
import { confirm } from '../stores/dialogs';
import { ownSongById, saveSong } from '../stores/songs';
import { useTranslator } from './useTranslator';

/**
 * `saveMap(withEdits)` stores `withEdits(song)`, and resolves to whether it did.
 * It asks first if the map has been saved from elsewhere since it was opened.
 */
export const useSaveMap = (song) => {
  const t = useTranslator();
  const known = useRef(song);
  const mayReplace = (stored) =>
    haveSameMap(stored, known.current) ||
    confirm({
      title: t('songs.changed.title'),
      text: t('songs.changed.text'),
      confirmLabel: t('songs.changed.replace'),
    });

  return async (withEdits) => {
    if (!(await mayReplace(song))) return false;
    await afterPaint();
    const stored = ownSongById(song.id);
    if (!stored) return false;
    const saving = saveSong(withEdits(stored));
    // A save that fails stays in the store, and must not be taken for another's.
    known.current = ownSongById(song.id);
    return saving;
  };
};
