import { availabilityOf } from '@unocho/core/catalogue';
import { useCatalogueHealth } from '../stores/catalogue';
import { useTransfers } from '../stores/downloads';
import { useLocks } from './useLocks';

/** Whether the catalogue failed when it was last asked, for whatever reason. */
export const useIsOffline = () =>
  useCatalogueHealth(({ failure }) => failure !== null);

export const useDownloadProblem = (song) =>
  useTransfers((all) => all.get(song?.id)?.problem);

/** From 0 to 1, or undefined when the song is not downloading. */
export const useDownloadProgress = (song) =>
  useTransfers((all) => all.get(song?.id)?.progress);

/** ready, locked, downloadable, downloading, offline or linkOnly. */
export const useAvailability = (song) =>
  availabilityOf(song, {
    isLocked: useLocks()(song),
    isOffline: useIsOffline(),
    isDownloading: useTransfers((all) => all.get(song.id)?.progress >= 0),
  });
