import * as v from 'valibot';
import { readErrorLog } from '../device/errorLog';
import { disk } from '../testing/fakeFileSystem';
import { createSavedStore, loadStore, saveAgain } from './savedStore';
import { useStorageHealth } from './storageHealth';

// Tabs whose messages to each other never arrive in time.
jest.mock('../device/otherTabs', () => ({
  ...jest.requireActual('../device/otherTabs'),
  HAS_OTHER_TABS: true,
}));

const openTab = async () => {
  const store = createSavedStore({
    name: 'notes',
    schema: v.object({ notes: v.array(v.object({ id: v.string() })) }),
    initial: () => ({ notes: [] }),
  });
  await loadStore(store);
  return {
    add: (id) => store.setState(({ notes }) => void notes.push({ id })),
    dropFirst: () => store.setState(({ notes }) => void notes.shift()),
    ids: () => store.getState().notes.map(({ id }) => id),
  };
};

test('two tabs that save at the same moment lose no edit', async () => {
  const [left, right] = [await openTab(), await openTab()];
  await Promise.all([left.add('a'), right.add('b')]);
  await Promise.all([right.add('c'), left.dropFirst(), left.add('d')]);
  expect((await openTab()).ids()).toEqual(['b', 'c', 'd']);
  expect(left.ids()).toEqual(['b', 'c', 'd']);
});

test('a save that fails keeps its change, and its cause in the log', async () => {
  const tab = await openTab();
  disk.roomBytes = 0;
  expect(await tab.add('a')).toBe(false);
  expect(await readErrorLog()).toMatch(
    /Could not save the notes store[^]*caused by/,
  );
  disk.roomBytes = Infinity;
  saveAgain();
  expect((await openTab()).ids()).toEqual(['a']);
});

test('a failed change that is taken back is no longer unsaved', async () => {
  const tab = await openTab();
  disk.roomBytes = 0;
  await tab.add('a');
  expect(useStorageHealth.getState().unsaved).toEqual(['notes']);
  await tab.dropFirst();
  expect(useStorageHealth.getState().unsaved).toEqual([]);
});
