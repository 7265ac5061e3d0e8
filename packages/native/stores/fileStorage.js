import { areAlike, mergeStates, openSavedFile } from '@unocho/core/storage';
import { logError } from '../device/errorLog';
import { documents } from '../device/files';
import { withLock } from '../device/lock';
import { HAS_OTHER_TABS, tellOtherTabs } from '../device/otherTabs';
import { noteSave, useStorageHealth } from './storageHealth';

/**
 * The `storage`, `version` and `merge` with which zustand's `persist` keeps a
 * store in the document folder. `rehydrate` has the store read its file again,
 * and nothing is written while `isPaused()`.
 */
export const fileStorage = ({ initial, rehydrate, isPaused, ...format }) => {
  const { name } = format;
  const file = openSavedFile({
    files: documents,
    onError: logError,
    ...format,
  });
  const { version } = file;
  let saved;
  let unsaved = null;
  let nextWrite = null;

  const saveChanges = async () => {
    // Another tab may have saved a moment ago, with its message still on the way.
    if (HAS_OTHER_TABS && (await file.hasNewerCopy())) await rehydrate();
    const state = unsaved;
    await file.save(state);
    saved = state;
    if (unsaved === state) unsaved = null;
    tellOtherTabs(name);
  };

  const write = async () => {
    nextWrite = null;
    if (isPaused()) unsaved = null;
    try {
      if (unsaved) await saveChanges();
    } catch (cause) {
      logError(new Error(`Could not save the ${name} store`, { cause }));
      // A change that has been taken back leaves nothing to save.
      if (areAlike(unsaved, saved)) unsaved = null;
      noteSave(name, !unsaved);
      return !unsaved;
    }
    noteSave(name, true);
    return !isPaused();
  };

  return {
    version,
    storage: {
      getItem: async () => {
        const { state, fault } = await file.load();
        if (fault) useStorageHealth.setState({ fault });
        return state && { state, version };
      },
      setItem: (_, { state }) => {
        unsaved = isPaused() ? unsaved : state;
        // Changes made during a write share the next one.
        return (nextWrite ??= withLock(name, write));
      },
    },
    merge: (stored = initial()) => {
      unsaved &&= mergeStates(saved, unsaved, stored);
      saved = stored;
      return unsaved ?? stored;
    },
  };
};
