import { checkFileSize } from '@unocho/core/songs';
import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './picked';

/** Opens the system's picker, and resolves to its assets: none if it was closed. */
export const pickAssets = async ({ types, multiple = false }) => {
  const { assets } = await getDocumentAsync({
    type: types,
    multiple,
    base64: false,
    // Android would copy a whole film on its UI thread, and iOS leave a copy behind.
    copyToCacheDirectory: false,
  });
  return assets ?? [];
};

/**
 * Runs `work(files)`, and then lets go of the assets. A file's `read(maxBytes)`
 * resolves to `{ name, bytes }`, so that only one need be in memory at a time.
 */
export const withFiles = async (assets, work) => {
  const opened = assets.map(openPicked);
  const files = assets.map(({ name }, index) => ({
    name,
    read: async (maxBytes) => {
      checkFileSize(name, opened[index].size, maxBytes);
      const bytes = await opened[index].bytes();
      // A cloud drive need not know the size of a file before it is read.
      checkFileSize(name, bytes.length, maxBytes);
      return { name, bytes };
    },
  }));
  try {
    return await work(files);
  } finally {
    opened.forEach((file) => file.close());
  }
};

/** Resolves to the chosen file's `{ name, bytes }`, or null if none was. */
export const pickFile = async ({ types, maxBytes }) =>
  withFiles(
    await pickAssets({ types }),
    ([file]) => file?.read(maxBytes) ?? null,
  );
