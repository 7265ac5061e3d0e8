import { Problem } from '@unocho/core/problems';
import { haveSameMap } from '@unocho/core/songs';
import { useState } from 'react';
import { afterPaint } from '../device/afterPaint';
import { logError } from '../device/errorLog';
import { confirm } from '../stores/dialogs';
import { signSong } from '../stores/sharing/sound';
import { ownSongById, saveSong } from '../stores/songs';
import { useTranslator } from './useTranslator';

/**
 * `saveMap(withEdits)` stores `withEdits(song)`, and resolves to whether it did.
 * It asks first if the map has been saved from elsewhere since it was opened.
 * A write that fails leaves the old map, and throws a `Problem`.
 */
export const useSaveMap = (song) => {
  const t = useTranslator();
  const [opened, setOpened] = useState(song);
  // New audio moves the map, which is nobody else's work.
  if (song.fileUri !== opened.fileUri) setOpened(song);
  const mayReplace = (stored) =>
    haveSameMap(stored, opened) ||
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
    if (await saveSong(withEdits(stored))) {
      afterPaint()
        .then(() => signSong(song.id))
        .catch(logError);
      return true;
    }
    // Left in the store, the edits would be written later, even after Discard.
    await saveSong(stored);
    throw new Problem('marker.notSaved');
  };
};
