import { onAppActiveChange } from '../device/appActive';
import { onNetworkChange } from '../device/network';
import { refreshCatalogue, useCatalogueHealth } from './catalogue';
import { cancelDownloads, forgetPastOutage } from './downloads';
import { useProfile } from './profile';

/** Keeps the manifest fresh in the background, until the result is called. */
export const followCatalogue = () => {
  // Nothing is fetched or stored before onboarding, or after erasing.
  const refresh = () => useProfile.getState().id && refreshCatalogue();
  const stops = [
    onAppActiveChange((isActive) => isActive && refresh()),
    onNetworkChange(refresh),
    useCatalogueHealth.subscribe(forgetPastOutage),
    useProfile.subscribe(({ id }, before) => {
      if (id === before.id) return;
      if (id) refresh();
      else cancelDownloads();
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
};
