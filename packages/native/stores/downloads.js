import BUNDLED_AUDIO from '@unocho/catalogue/bundled/song.m4a';
import { audioPathOf } from '@unocho/core/catalogue';
import { Problem } from '@unocho/core/problems';
import { create } from 'zustand';
import { readAssetBytes } from '../device/assets';
import { sha256Of } from '../device/digest';
import { logError } from '../device/errorLog';
import { documents } from '../device/files';
import { forgetSongAudio } from '../playback';
import { services } from '../services';
import {
  BUNDLED_ENTRY,
  cancelRefresh,
  catalogueSongs,
  refreshCatalogue,
  useDownloads,
} from './catalogue';

/** By song id: `{ progress }` while it downloads, `{ problem, retry }` if it failed. */
export const useTransfers = create(() => new Map());

const noteTransfer = (id, transfer) =>
  useTransfers.setState((all) => new Map(all).set(id, transfer), true);

const failure = (status, cause) =>
  new Problem(`catalogue.problems.${status}`, {}, { cause });

const fromApp = async () => ({
  entry: BUNDLED_ENTRY,
  bytes: await readAssetBytes(BUNDLED_AUDIO).catch((cause) => {
    throw failure('unavailable', cause);
  }),
});

const fromCatalogue = async (id, options) => {
  const { status, cause, entry, bytes } = await services.catalogue.downloadSong(
    id,
    options,
  );
  // However it went, the list and its greyed rows may be out of date.
  if (!options.signal.aborted) refreshCatalogue();
  if (status !== 'ok') throw failure(status, cause);
  if ((await sha256Of(bytes)) !== entry.download.sha256)
    throw failure('invalid', `The checksum of ${id} is wrong`);
  return { entry, bytes };
};

const heldEntry = (id) =>
  useDownloads.getState().entries.find((entry) => entry.id === id);

const hold = (id, entry) =>
  useDownloads.setState({
    entries: useDownloads
      .getState()
      .entries.filter((other) => other.id !== id)
      .concat(entry ?? []),
  });

const removeAudio = async (entry) => {
  await forgetSongAudio(entry);
  await documents.remove(audioPathOf(entry));
};

// The entry is saved last, so only a whole file ever counts as downloaded.
const keep = async ({ entry, bytes }) => {
  const before = heldEntry(entry.id);
  const path = audioPathOf(entry);
  try {
    await documents.write(path, bytes);
    if (!(await hold(entry.id, entry))) throw new Error('Not saved');
  } catch (cause) {
    await documents.remove(path);
    await hold(entry.id, before);
    throw failure('noRoom', cause);
  }
  if (before && audioPathOf(before) !== path) await removeAudio(before);
};

const running = new Map();

const transfer = (id, fetchAudio) => {
  const earlier = running.get(id);
  if (earlier && !earlier.request.signal.aborted) return earlier.done;
  const request = new AbortController();
  const { signal } = request;
  const note = (state) => signal.aborted || noteTransfer(id, state);

  const run = async () => {
    note({ progress: 0 });
    // One that was cancelled may still be letting go.
    await earlier?.done;
    const onProgress = (progress) => note({ progress });
    const fetched = await fetchAudio(id, { signal, onProgress });
    if (signal.aborted) return null;
    await keep(fetched);
    note(undefined);
    return catalogueSongs().get(id);
  };
  const done = run()
    .catch((problem) => {
      if (!signal.aborted) logError(problem);
      note({ problem, retry: () => transfer(id, fetchAudio) });
      return null;
    })
    .finally(() => running.get(id).request === request && running.delete(id));
  running.set(id, { request, done });
  return done;
};

/** Resolves to the song with its audio on the device, or else to null. */
export const downloadSong = async (song) => {
  if (song.fileUri && (await documents.uriOf(song.fileUri))) return song;
  return transfer(song.id, song.isBundled ? fromApp : fromCatalogue);
};

/** The song inside the app gets its file when it is first wanted. */
export const unpacked = async (song) =>
  (song.isBundled && (await downloadSong(song))) || song;

/** Swaps a song's audio and map for those that the catalogue has now. */
export const updateDownload = ({ id }) => transfer(id, fromCatalogue);

const failedInOutage = new WeakSet();

/** Hears the catalogue's health, and drops an outage's errors once it is over. */
export const forgetPastOutage = (health) => {
  if (health.isRefreshing) return;
  useTransfers.getState().forEach((state, id) => {
    if (!state?.problem) return;
    if (health.failure) failedInOutage.add(state);
    else if (failedInOutage.has(state)) noteTransfer(id, undefined);
  });
};

export const retryDownload = ({ id }) =>
  useTransfers.getState().get(id)?.retry?.();

export const cancelDownload = ({ id }) => {
  running.get(id)?.request.abort();
  noteTransfer(id, undefined);
};

/** Resolves once nothing from the catalogue is on its way to the disk. */
export const cancelDownloads = async () => {
  const jobs = [...running.values()];
  jobs.forEach(({ request }) => request.abort());
  cancelRefresh();
  useTransfers.setState(new Map(), true);
  await Promise.all(jobs.map(({ done }) => done));
};

export const removeDownload = async ({ id }) => {
  // The audio goes first: on a full disk, that makes room to save the list.
  if (heldEntry(id)) await removeAudio(heldEntry(id));
  await hold(id, null);
};
