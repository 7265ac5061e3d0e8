import { Problem } from '@unocho/core/problems';
import { SET_ASIDE_FOLDER } from '@unocho/core/storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { clearErrorLog, readErrorLog } from '../device/errorLog';
import { cache, documents } from '../device/files';
import { hearOtherTabs, tellOtherTabs } from '../device/otherTabs';
import { shareFile } from '../device/share';
import { silenceAll } from '../playback';
import { useCatalogue, useDownloads } from './catalogue';
import { cancelDownloads } from './downloads';
import { useEntitlements } from './entitlements';
import { useLabPresets } from './labPresets';
import { useLessonResults } from './lessonResults';
import { dropPractice, usePractice } from './practice';
import { useProfile } from './profile';
import { loadStore, withoutSaving } from './savedStore';
import { useSessions } from './sessions';
import { useSongs } from './songs';
import { useTrainer } from './trainer';

export const SAVED_STORES = [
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

export const loadAllData = () =>
  Promise.all(SAVED_STORES.map(loadStore)).catch((cause) => {
    throw new Problem('storage.closed', { cause: cause.message }, { cause });
  });

const startAfresh = (clearDocuments) =>
  withoutSaving(async () => {
    silenceAll();
    dropPractice();
    await cancelDownloads();
    await clearErrorLog();
    await Promise.all([clearDocuments?.(), cache.clear()]);
    await loadAllData();
  });

// A tab that was asleep hears this late, so it must not touch the files.
hearOtherTabs(ERASED, startAfresh);

export const eraseAllData = () =>
  startAfresh(async () => {
    await documents.clear();
    tellOtherTabs(ERASED);
  });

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

export const shareErrorLog = async () => {
  const report = {
    app: Constants.expoConfig?.version,
    system: `${Platform.OS} ${Platform.Version}`,
    log: (await readErrorLog()).split('\n'),
  };
  await shareFile({
    name: 'unocho-errors.json',
    text: JSON.stringify(report, null, 2),
  });
};
