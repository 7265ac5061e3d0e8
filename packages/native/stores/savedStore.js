import { mergeStates, openSavedFile } from '@unocho/core/storage';
import { setAutoFreeze } from 'immer';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { immer } from 'zustand/middleware/immer';
import { askBeforeClosing } from '../device/closing';
import { documents } from '../device/files';
import { hearOtherTabs, tellOtherTabs } from '../device/otherTabs';

// Freezing would walk every anchor of every song on the first edit.
setAutoFreeze(false);

/** The stores whose last save failed, and why any data was set aside. */
export const useStorageHealth = create(() => ({ unsaved: [], fault: null }));

let stopAsking;
useStorageHealth.subscribe(({ unsaved }) => {
  stopAsking?.();
  stopAsking = unsaved.length ? askBeforeClosing() : undefined;
});

const noteSave = (name, isSaved) =>
  useStorageHealth.setState(({ unsaved }) => ({
    unsaved: unsaved
      .filter((each) => each !== name)
      .concat(isSaved ? [] : name),
  }));

const keepers = new Map();
let erasures = 0;

/**
 * A store of plain data that outlives the app. `setState` takes an immer
 * recipe or changes, and resolves to whether they reached the disk.
 */
export const createSavedStore = ({ name, initial, ...format }) => {
  const file = openSavedFile({ files: documents, name, ...format });
  const { version } = file;
  let queue = Promise.resolve();
  const inTurn = (job) => (queue = queue.then(job, job));
  let nextWrite = null;
  let onDisk;
  let opened;

  const write = async () => {
    nextWrite = null;
    if (erasures) return false;
    const state = store.getState();
    try {
      await file.save(state);
    } catch {
      noteSave(name, false);
      return false;
    }
    onDisk = state;
    noteSave(name, true);
    tellOtherTabs(name);
    return true;
  };

  // Changes made during a write share the next one.
  const save = () => (nextWrite ??= inTurn(write));

  // Read here and not by `rehydrate`, which would swallow a failure.
  const read = async () => {
    const { state, fault } = await file.load();
    if (fault) useStorageHealth.setState({ fault });
    const hasChanges =
      nextWrite || useStorageHealth.getState().unsaved.includes(name);
    const before = onDisk;
    onDisk = state ?? initial();
    opened =
      before && hasChanges && !erasures
        ? mergeStates(before, store.getState(), onDisk)
        : onDisk;
    store.persist.rehydrate();
  };

  const store = create(
    persist(immer(initial), {
      name,
      version,
      skipHydration: true,
      storage: { getItem: () => ({ state: opened, version }), setItem: save },
    }),
  );
  const load = () => inTurn(read);
  keepers.set(store, { name, load, save });
  hearOtherTabs(name, load);
  return store;
};

export const loadStores = (stores) =>
  Promise.all(stores.map((store) => keepers.get(store).load()));

export const saveAgain = () => {
  const { unsaved } = useStorageHealth.getState();
  keepers.forEach(({ name, save }) => unsaved.includes(name) && save());
};

/** Runs `erase` once every write has ended, and drops any save meanwhile. */
export const withoutSaving = async (erase) => {
  erasures++;
  try {
    await Promise.all([...keepers.values()].map(({ save }) => save()));
    await erase();
    useStorageHealth.setState(useStorageHealth.getInitialState());
  } finally {
    erasures--;
  }
};
