import { Problem } from '@unocho/core/problems';
import { MEGABYTE } from '@unocho/core/songs';
import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './picked';

/** Resolves to the chosen file's `{ name, bytes }`, or null if none was. */
export const pickFile = async ({ types, maxBytes }) => {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets?.length) return null;
  const { name } = assets[0];
  // The size that the picker reports can be missing or wrong.
  const file = openPicked(assets[0]);
  try {
    if (file.size > maxBytes) {
      const limit = maxBytes / MEGABYTE;
      throw new Problem('common.problems.fileTooLarge', { name, limit });
    }
    return { name, bytes: await file.bytes() };
  } finally {
    file.delete();
  }
};
