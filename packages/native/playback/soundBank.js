import { readInstrument } from '@unocho/core/audio';
import { Problem } from '@unocho/core/problems';
import { readAssetBytes } from '../device/assets';
import { SOUND_FILES } from '../sounds';

const instruments = new Map();

const loadInstrument = (name) => {
  if (!instruments.has(name)) {
    const loading = readInstrument(SOUND_FILES[name], readAssetBytes);
    const refuse = (cause) => {
      instruments.delete(name);
      throw new Problem('playback.problems.soundsMissing', {}, { cause });
    };
    instruments.set(name, loading.catch(refuse));
  }
  return instruments.get(name);
};

/** A bank of the named instruments and voices. Each is read only once. */
export const loadBank = async (names) =>
  Object.fromEntries(
    await Promise.all(
      names.map(async (name) => [name, await loadInstrument(name)]),
    ),
  );
