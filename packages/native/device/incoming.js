import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { logError } from './errorLog';

// expo-sharing opens this address, and holds what was shared until it is cleared.
const SHARE_URL = 'unocho://expo-sharing';
// "Open with" gives the file's own address.
const FILE_SCHEME = Platform.select({ ios: 'file:', android: 'content:' });

const isFile = ({ shareType }) => !['text', 'url'].includes(shareType);

const assetOf = ({ value, originalName }) => ({
  uri: value,
  name: originalName ?? new File(value).name,
});

const openShare = async ({ openText, openFiles }) => {
  const payloads = getSharedPayloads();
  if (!payloads.length) return;
  // Resolving a link would fetch it. Only Android needs it, for a file's name.
  if (!payloads.some(isFile))
    return openText(payloads.map(({ value }) => value).join('\n'));
  const files =
    Platform.OS === 'android'
      ? await getResolvedSharedPayloadsAsync()
      : payloads.filter(isFile);
  return openFiles(files.map(assetOf));
};

/**
 * Passes what other apps hand over to `openText(text)` or `openFiles(assets)`,
 * beginning with what launched the app, until the result is called.
 */
export const onIncoming = (handlers) => {
  let openShares = 0;
  const open = async (url) => {
    if (url?.startsWith(FILE_SCHEME))
      return handlers.openFiles([assetOf({ value: url })]);
    if (url !== SHARE_URL) return;
    openShares++;
    // Clearing deletes the files of every share.
    await openShare(handlers).finally(
      () => --openShares || clearSharedPayloads(),
    );
  };
  Linking.getInitialURL().then(open).catch(logError);
  const subscription = Linking.addEventListener('url', ({ url }) =>
    open(url).catch(logError),
  );
  return () => subscription.remove();
};
