import { openSavedFile } from '@unocho/core/storage';
import { setAutoFreeze } from 'immer';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { immer } from 'zustand/middleware/immer';
import { documents } from '../device/files';
import { hearOtherTabs, tellOtherTabs } from '../device/otherTabs';

// Freezing would walk every anchor of every song on the first edit.
setAutoFreeze(false);

/** The stores whose last save failed, and why any data was set aside. */
export const useStorageHealth = create(() => ({ unsaved: [], fault: null }));

const noteSave = (name, isSaved) =>
  useStorageHealth.setState(({ unsaved }) => ({
    unsaved: unsaved
      .filter((each) => each !== name)
      .concat(isSaved ? [] : name),
  }));

const stores = new Map();

const storageFor = ({ name, initial, ...format }) => {
  const file = openSavedFile({ files: documents, name, ...format });
  let queue = Promise.resolve();
  let waiting = null;
  const inTurn = (job) => (queue = queue.then(job, job));

  const load = async () => {
    const { state, fault } = await file.load();
    if (fault) useStorageHealth.setState({ fault });
    return { state: state ?? initial(), version: file.version };
  };

  const saveWaiting = async () => {
    const { state } = waiting;
    waiting = null;
    const isSaved = await file.save(state).then(
      () => true,
      () => false,
    );
    noteSave(name, isSaved);
    if (isSaved) tellOtherTabs(name);
    return isSaved;
  };

  return {
    version: file.version,
    storage: {
      getItem: () => inTurn(load),
      // Changes made during a write share the next one.
      setItem: (_, { state }) => {
        waiting = { state, saved: waiting?.saved ?? inTurn(saveWaiting) };
        return waiting.saved;
      },
    },
  };
};

/**
 * A store of plain data that outlives the app. `setState` takes an immer
 * recipe or changes, and resolves to whether they reached the disk.
 */
export const createSavedStore = (options) => {
  const { name, initial } = options;
  const store = create(
    persist(immer(initial), {
      name,
      skipHydration: true,
      ...storageFor(options),
    }),
  );
  stores.set(name, store);
  hearOtherTabs(name, () => {
    const hasUnsaved = useStorageHealth.getState().unsaved.includes(name);
    if (!hasUnsaved) store.persist.rehydrate();
  });
  return store;
};

// `rehydrate` swallows errors, and starting empty would overwrite the files.
const hydrate = ({ persist: { setOptions, rehydrate } }) =>
  new Promise((resolve, reject) => {
    setOptions({
      onRehydrateStorage: () => (_, error) =>
        error ? reject(error) : resolve(),
    });
    rehydrate();
  });

export const loadStores = (savedStores) =>
  Promise.all(savedStores.map(hydrate));

export const saveAgain = () =>
  useStorageHealth
    .getState()
    .unsaved.forEach((name) => stores.get(name).setState({}));
