import { setMixesWithOthers } from '../device/nativePlayer';

let current = { mixes: null };

/** Resolves once the system knows whether we mix with other apps' sound. */
export const enterAudioMode = ({ mixes }) => {
  if (current.mixes !== mixes) {
    const ready = setMixesWithOthers(mixes).catch((error) => {
      current = { mixes: null };
      throw error;
    });
    current = { mixes, ready };
  }
  return current.ready;
};
