import { sharedFileName, writeSharedMaps } from '@unocho/core/sharing';
import { afterPaint } from '../../device/afterPaint';
import { shareFile } from '../../device/share';
import { inTurn } from './sheets';
import { signSongs } from './sound';

/** Shares songs as one file, and resolves to whether it did. */
export const shareMaps = async (songs, title) => {
  await afterPaint();
  const signed = await inTurn(() => signSongs(songs));
  if (!signed) return false;
  await shareFile({
    name: sharedFileName(title),
    text: writeSharedMaps(signed),
  });
  return true;
};
