import { shareAsync } from 'expo-sharing';
import { cache } from './files';

/** Hands a JSON text to the share sheet as a named file. */
export const shareFile = async ({ name, text }) => {
  const path = `shared/${name}`;
  await cache.write(path, text);
  await shareAsync(await cache.uriOf(path), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
};
