import { Problem } from '@unocho/core/problems';
import { MEGABYTE } from '@unocho/core/songs';
import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './picked';

/** Resolves to the chosen file's `{ name, bytes }`, or null if none was. */
export const pickFile = async ({ types, maxBytes }) => {
  const { assets } = await getDocumentAsync({
    type: types,
    base64: false,
    // Android would copy a whole film on its UI thread, and iOS leave a copy behind.
    copyToCacheDirectory: false,
  });
  if (!assets?.length) return null;
  const { name } = assets[0];
  const checkSize = (size) => {
    if (size <= maxBytes) return;
    const limit = maxBytes / MEGABYTE;
    throw new Problem('common.problems.fileTooLarge', { name, limit });
  };

  const file = openPicked(assets[0]);
  try {
    checkSize(file.size);
    const bytes = await file.bytes();
    // A cloud drive need not know the size of a file before it is read.
    checkSize(bytes.length);
    return { name, bytes };
  } finally {
    file.close();
  }
};
