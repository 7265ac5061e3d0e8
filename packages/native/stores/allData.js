import { SET_ASIDE_FOLDER } from '@unocho/core/storage';
import { cache, documents } from '../device/files';
import { hearOtherTabs, tellOtherTabs } from '../device/otherTabs';
import { shareFile } from '../device/share';
import { silenceAll } from '../playback';
import { useCatalogue, useDownloads } from './catalogue';
import { cancelDownloads } from './downloads';
import { useEntitlements } from './entitlements';
import { useLabPresets } from './labPresets';
import { useLessonResults } from './lessonResults';
import { usePractice } from './practice';
import { useProfile } from './profile';
import { loadStores, useStorageHealth } from './savedStore';
import { useSessions } from './sessions';
import { useSongs } from './songs';
import { useTrainer } from './trainer';

const SAVED_STORES = [
  useCatalogue,
  useDownloads,
  useEntitlements,
  useLabPresets,
  useLessonResults,
  usePractice,
  useProfile,
  useSessions,
  useSongs,
  useTrainer,
];

const ERASED = 'erased';

export const loadAllData = () => loadStores(SAVED_STORES);

hearOtherTabs(ERASED, loadAllData);

export const eraseAllData = async () => {
  silenceAll();
  await cancelDownloads();
  // A save still on its way would otherwise land after the files are gone.
  await Promise.all(SAVED_STORES.map((store) => store.setState({})));
  await Promise.all([documents.clear(), cache.clear()]);
  useStorageHealth.setState(useStorageHealth.getInitialState());
  await loadAllData();
  tellOtherTabs(ERASED);
};

export const listSetAside = () => documents.list(SET_ASIDE_FOLDER);

export const shareSetAside = async () => {
  const copies = {};
  for (const { path } of await listSetAside()) {
    copies[path] = await documents.readText(path);
  }
  await shareFile({
    name: 'unocho-set-aside.json',
    text: JSON.stringify(copies),
  });
};
