import { openDeck } from './deck';
import { openBytes } from './sources';

/** Whether this device's player loads a file. It makes no sound. */
export const canPlay = async (bytes, extension) => {
  const { uri, close } = await openBytes(bytes, extension);
  try {
    (await openDeck({ uri })).release();
    return true;
  } catch {
    return false;
  } finally {
    await close();
  }
};
