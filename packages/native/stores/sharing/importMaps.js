import { replaceOnAudio } from '@unocho/core/alignment';
import { Problem } from '@unocho/core/problems';
import {
  MAX_SHARED_BYTES,
  planImport,
  readSharedMaps,
  songsToImport,
} from '@unocho/core/sharing';
import { runInSlices } from '@unocho/core/slices';
import { newId } from '../../device/ids';
import { pickFile } from '../../device/picker';
import { showMessage } from '../dialogs';
import { t } from '../profile';
import { saveSongs, useSongs } from '../songs';
import { ask, explainingFailure, listenToEach } from './sheets';
import { soundOfSong } from './sound';

const onMyAudio = async (clash, signal) =>
  runInSlices(replaceOnAudio(clash, await soundOfSong(clash.mine)), { signal });

// The clashes, each with its `choice`, or null if the user gave up.
const settle = async (clashes) => {
  if (!clashes.length) return [];
  const choices = await ask({
    kind: 'clash',
    title: t('sharing.clash.title'),
    clashes,
  });
  if (!choices) return null;
  const chosen = clashes.map((clash, index) => ({
    ...clash,
    name: clash.mine.title,
    choice: choices[index],
  }));
  const moves = ({ mine, choice }) => choice === 'replace' && mine.fileUri;
  const moved = await listenToEach(chosen.filter(moves), onMyAudio);
  return moved && [...chosen.filter((clash) => !moves(clash)), ...moved];
};

const saveAllOrNone = async (plan) => {
  const before = useSongs.getState();
  const copyLabel = t('sharing.import.copyLabel');
  const songs = songsToImport(plan, before.songs, { newId, copyLabel });
  if (songs.length && !(await saveSongs(songs))) {
    await useSongs.setState(before);
    throw new Problem('sharing.problems.notStored');
  }
  return songs;
};

const describeOutcome = (saved, known, clashes) =>
  Object.entries({
    imported: saved,
    known,
    kept: clashes.filter(({ choice }) => choice === 'keepMine'),
    guessed: clashes.filter(({ fit }) => fit === 'guessed'),
    other: clashes.filter(({ fit }) => fit === 'other'),
  })
    .filter(([, { length }]) => length > 0)
    .map(([key, { length }]) => t(`sharing.import.${key}`, { count: length }))
    .join(' ');

export const showLibrary = (navigation) =>
  navigation.navigate('Tabs', { screen: 'LibraryTab' }, { pop: true });

/** Imports a shared `{ name, bytes }`, and shows its lone song or the Library. */
export const importMaps = async (file, navigation) => {
  const plan = planImport(readSharedMaps(file), useSongs.getState().songs);
  const clashes = await settle(plan.clashes);
  if (!clashes) return;
  const saved = await saveAllOrNone({ ...plan, clashes });
  showMessage(describeOutcome(saved, plan.known, clashes));
  const [first, second] = [...saved, ...plan.known];
  if (second) showLibrary(navigation);
  else if (first) navigation.navigate('SongDetail', { songId: first.id });
};

export const chooseMaps = (navigation) =>
  explainingFailure(
    t('sharing.import.failed'),
    async () => {
      // Chat and mail apps give a forwarded file any type they like.
      const file = await pickFile({ types: '*/*', maxBytes: MAX_SHARED_BYTES });
      if (file) await importMaps(file, navigation);
    },
    { canRetry: true },
  );
