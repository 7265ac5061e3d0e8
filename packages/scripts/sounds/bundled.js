import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readInstrument } from '@unocho/core/audio';

export const SOUNDS_FOLDER = join(import.meta.dirname, '../../native/sounds');

/** Every sound that ships in the app, for tests and benchmarks under Node. */
export const loadBundledBank = async () => {
  const index = JSON.parse(readFileSync(join(SOUNDS_FOLDER, 'clips.json')));
  const bank = {};
  for (const [instrument, clipsByFile] of Object.entries(index)) {
    const files = Object.entries(clipsByFile).map(([file, clips]) => ({
      asset: join(SOUNDS_FOLDER, file),
      clips,
    }));
    bank[instrument] = await readInstrument(files, readFile);
  }
  return bank;
};
