import { unplayable } from '@unocho/core/songs';
import { openDeck } from './deck';
import { openBytes } from './sources';

/** Refuses audio that this device's player cannot load. It makes no sound. */
export const checkPlayable = async (audio) => {
  const file = await openBytes(audio.bytes, audio.extension);
  const deck = await openDeck({ file }).catch((cause) => {
    throw unplayable(audio, cause);
  });
  deck.release();
};
