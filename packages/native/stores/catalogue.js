import BUNDLED_ENTRY from '@unocho/catalogue/bundled/song.json';
import {
  catchUpDownloads,
  EntrySchema,
  shelveSongs,
} from '@unocho/core/catalogue';
import * as v from 'valibot';
import { create } from 'zustand';
import { logError } from '../device/errorLog';
import { services } from '../services';
import { createSavedStore } from './savedStore';

export { BUNDLED_ENTRY };

const entryStore = (name) =>
  createSavedStore({
    name,
    schema: v.object({ entries: v.array(EntrySchema) }),
    initial: () => ({ entries: [] }),
  });

/** The last manifest that could be read. */
export const useCatalogue = entryStore('catalogue');

/** The entries whose audio is whole on this device. */
export const useDownloads = entryStore('downloads');

/** `failure` is why the catalogue's last answer was no use, if it was not. */
export const useCatalogueHealth = create(() => ({
  failure: null,
  isRefreshing: false,
}));

let shelved;

/** Every catalogue song, as a Map by id. */
export const catalogueSongs = () => {
  const { entries } = useCatalogue.getState();
  const downloads = useDownloads.getState().entries;
  if (shelved?.entries !== entries || shelved.downloads !== downloads) {
    const songs = shelveSongs({ entries, downloads, bundled: BUNDLED_ENTRY });
    shelved = { entries, downloads, songs };
  }
  return shelved.songs;
};

export const onCatalogueChange = (listener) => {
  const stops = [useCatalogue, useDownloads].map((store) =>
    store.subscribe(listener),
  );
  return () => stops.forEach((stop) => stop());
};

const saveIfChanged = (store, entries) => {
  const saved = store.getState().entries;
  if (saved !== entries && JSON.stringify(saved) !== JSON.stringify(entries))
    store.setState({ entries });
};

let request;

export const cancelRefresh = () => {
  request?.abort();
  useCatalogueHealth.setState({ isRefreshing: false });
};

/** Asks for the manifest. On any failure, the last one holds. */
export const refreshCatalogue = async () => {
  request?.abort();
  request = new AbortController();
  const { signal } = request;
  useCatalogueHealth.setState({ isRefreshing: true });
  const { status, cause, entries } = await services.catalogue.getManifest({
    signal,
  });
  if (signal.aborted) return;

  if (status === 'ok') {
    const downloads = useDownloads.getState().entries;
    saveIfChanged(useCatalogue, entries);
    saveIfChanged(useDownloads, catchUpDownloads(downloads, entries));
  } else if (cause && status !== useCatalogueHealth.getState().failure) {
    // Once for each outage, or its retries would fill the log.
    logError(new Error(`The catalogue's answer was ${status}`, { cause }));
  }
  const failure = status === 'ok' ? null : status;
  useCatalogueHealth.setState({ failure, isRefreshing: false });
};

/** Asks again if the last answer failed: a server can return on its own. */
export const retryCatalogue = () => {
  const { failure, isRefreshing } = useCatalogueHealth.getState();
  if (failure && !isRefreshing) refreshCatalogue();
};
