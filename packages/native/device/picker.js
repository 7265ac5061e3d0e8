import { checkFileSize } from '@unocho/core/songs';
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

  const file = openPicked(assets[0]);
  try {
    checkFileSize(name, file.size, maxBytes);
    const bytes = await file.bytes();
    // A cloud drive need not know the size of a file before it is read.
    checkFileSize(name, bytes.length, maxBytes);
    return { name, bytes };
  } finally {
    file.close();
  }
};
