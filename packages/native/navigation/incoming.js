import { createNavigationContainerRef } from '@react-navigation/native';
import { onIncoming } from '../device/incoming';
import { offerSong } from '../stores/sharing/offers';
import { openFiles } from '../stores/sharing/openFiles';
import { inTurn } from '../stores/sharing/sheets';

export const navigationRef = createNavigationContainerRef();

// A share may launch the app, or come before onboarding.
const whenPagesOpen = () =>
  new Promise((resolve) => {
    const check = () => {
      if (!navigationRef.isReady()) return;
      if (!navigationRef.getRootState().routeNames.includes('AddSong')) return;
      navigationRef.removeListener('state', check);
      resolve();
    };
    navigationRef.addListener('state', check);
    check();
  });

/** Opens links and files from other apps, until the result is called. */
export const receiveShares = () =>
  onIncoming({
    openText: async (text) => {
      await whenPagesOpen();
      await inTurn(() => offerSong({ text }, navigationRef));
    },
    openFiles: async (assets) => {
      await whenPagesOpen();
      await openFiles(assets, navigationRef);
    },
  });
