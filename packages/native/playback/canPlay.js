import { openDeck } from './deck';
import { openBytes } from './sources';

/** Whether this device's player loads a file. It makes no sound. */
export const canPlay = async (bytes, extension) => {
  const file = await openBytes(bytes, extension);
  try {
    (await openDeck({ file })).release();
    return true;
  } catch {
    return false;
  }
};
