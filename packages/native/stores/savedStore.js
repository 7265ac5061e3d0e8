import { setAutoFreeze } from 'immer';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { immer } from 'zustand/middleware/immer';
import { withLock } from '../device/lock';
import { hearOtherTabs } from '../device/otherTabs';
import { fileStorage } from './fileStorage';
import { useStorageHealth } from './storageHealth';

// Freezing would walk every anchor of every song on the first edit.
setAutoFreeze(false);

const storesByName = new Map();
let erasures = 0;

export const loadStore = ({ persist: { getOptions, rehydrate } }) =>
  withLock(getOptions().name, rehydrate);

/**
 * A store of plain data that outlives the app. `setState` takes an immer
 * recipe or changes, and resolves to whether they reached the disk.
 */
export const createSavedStore = (options) => {
  const { name, initial } = options;
  const store = create(
    persist(immer(initial), {
      name,
      ...fileStorage({
        ...options,
        rehydrate: () => store.persist.rehydrate(),
        isPaused: () => erasures > 0,
      }),
      skipHydration: true,
      // Starting empty after a failed read would overwrite the files.
      onRehydrateStorage: () => (_, error) => {
        if (error) throw error;
      },
    }),
  );
  storesByName.set(name, store);
  hearOtherTabs(name, () => loadStore(store));
  return store;
};

const save = (name) => storesByName.get(name).setState({});

export const saveAgain = () =>
  useStorageHealth.getState().unsaved.forEach(save);

/** Runs `erase` once every write has ended, and drops any save meanwhile. */
export const withoutSaving = async (erase) => {
  erasures++;
  try {
    await Promise.all([...storesByName.keys()].map(save));
    await erase();
    useStorageHealth.setState({ fault: null });
  } finally {
    erasures--;
  }
};
