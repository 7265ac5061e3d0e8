import { Linking, Platform } from 'react-native';
import { disk } from './fakeFileSystem';

// Stands in for expo-sharing, and for the system that opens the app's addresses.

const SHARED_FOLDER = '/expo-sharing/';
let payloads = [];

const openUrl = (url) => {
  const { calls, results } = Linking.addEventListener.mock;
  const listening = calls.filter(
    (_, call) => !results[call].value.remove.mock.calls.length,
  );
  if (!listening.length) Linking.getInitialURL.mockResolvedValue(url);
  for (const [, listener] of listening) listener({ url });
};

const keepCopy = (folder, { name, bytes }) => {
  const uri = `${disk.container}${folder}${encodeURIComponent(name)}`;
  disk.files.set(uri, { content: Buffer.from(bytes) });
  return uri;
};

// iOS hands over a copy. Android lends an address that need not hold the name.
const handOver = (folder, file) => {
  if (Platform.OS === 'ios') return keepCopy(folder, file);
  const uri = `content://chat/item/${disk.files.size}`;
  disk.files.set(uri, { content: Buffer.from(file.bytes) });
  return uri;
};

/** Shares texts or `{ name, bytes }` files, to the app or to its next launch. */
export const shareToApp = (...items) => {
  payloads = items.map((file) =>
    file.bytes
      ? { shareType: 'file', value: handOver(SHARED_FOLDER, file), file }
      : { shareType: 'text', value: file },
  );
  openUrl('unocho://expo-sharing');
};

export const openWithApp = (file) => openUrl(handOver('/Inbox/', file));

export const shareAsync = jest.fn(async () => {});

export const getSharedPayloads = () =>
  payloads.map(({ file, ...payload }) => payload);

export const getResolvedSharedPayloadsAsync = async () =>
  payloads.map(({ file, ...payload }) => {
    if (!file) throw new Error('Resolving a link goes to the network');
    const contentUri = keepCopy(SHARED_FOLDER, file);
    return { ...payload, contentUri, originalName: file.name };
  });

export const clearSharedPayloads = () => {
  payloads = [];
  for (const uri of disk.files.keys()) {
    if (uri.includes(SHARED_FOLDER)) disk.files.delete(uri);
  }
};
