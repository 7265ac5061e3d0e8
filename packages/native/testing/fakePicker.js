import { Platform } from 'react-native';
import { disk } from './fakeFileSystem';

// Stands in for expo-document-picker.

let offered = [];

/**
 * Makes the picker answer with a file the next time it opens, and gives the
 * address of the user's own file. Without a `size`, Android cannot tell it.
 */
export const offerFile = ({ bytes, ...described }) => {
  const name = encodeURIComponent(described.name);
  const uri = Platform.select({
    ios: `file:///iCloud/${name}`,
    android: `content://drive/document/${name}`,
  });
  const content = Buffer.from(bytes);
  disk.files.set(uri, { content, isSizeUnknown: !described.size });
  offered.push({ ...described, uri });
  return uri;
};

const handOver = (asset, copyToCacheDirectory) => {
  const copyTo = (path) => {
    const { content } = disk.files.get(asset.uri);
    asset.uri = `${disk.container}/${path}`;
    disk.files.set(asset.uri, { content });
  };
  if (Platform.OS === 'ios')
    copyTo(`tmp/Inbox/${encodeURIComponent(asset.name)}`);
  if (copyToCacheDirectory) copyTo('Caches/DocumentPicker/copy');
  return asset;
};

export const getDocumentAsync = async ({
  multiple,
  copyToCacheDirectory = true,
}) => {
  const assets = offered
    .slice(multiple ? 0 : -1)
    .map((asset) => handOver(asset, copyToCacheDirectory));
  offered = [];
  return assets.length
    ? { canceled: false, assets }
    : { canceled: true, assets: null };
};
