import { DANCES } from '@unocho/core/dances';
import { join } from 'node:path';
import { storedFilesIn } from '../../../test/support/fixtures';
import { STORES } from '../../../test/support/storage';
import { documents } from '../device/files';
import { loadAllData, SAVED_STORES } from './allData';

const newestStateOf = async (name) => {
  const texts = await Promise.all(
    ['a', 'b'].map((copy) => documents.readText(`${name}.${copy}.json`)),
  );
  const copies = texts.filter(Boolean).map((text) => JSON.parse(text));
  return copies.sort((a, b) => b.sequence - a.sequence)[0].state;
};

// A store that gains a migration says here what its old fields become.
const MIGRATED = {
  profile: ({ voicePattern, ...profile }) => ({
    ...profile,
    voicePatterns: Object.fromEntries(DANCES.map((id) => [id, voicePattern])),
  }),
};

const AT_VERSION_2 = ['labPresets', 'profile', 'sessions', 'songs', 'trainer'];

test.each([
  ...STORES.map((name) => [1, name, MIGRATED[name]]),
  ...AT_VERSION_2.map((name) => [2, name, undefined]),
])(
  'every field that version %i stored in %s opens',
  async (version, name, migrated) => {
    const { testPath } = expect.getState();
    const files = storedFilesIn(
      join(testPath, `../../../../test/fixtures/stored-v${version}`),
    );
    for (const file of Object.entries(files)) await documents.write(...file);
    const stored = await newestStateOf(name);

    await loadAllData();
    const store = SAVED_STORES.find(
      ({ persist }) => persist.getOptions().name === name,
    );
    expect(store.getState()).toMatchObject(migrated?.(stored) ?? stored);
  },
);
