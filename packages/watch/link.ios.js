import {
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
} from 'react-native-watch-connectivity';

// A count that did not arrive is worthless a beat later.
const forget = () => {};

/** The `WatchLink` to an Apple Watch. */
export const openWatchLink = () => ({
  // WatchConnectivity refuses a message that holds a null.
  send: ({ section, ...message }) =>
    sendMessage({ ...message, ...(section && { section }) }, undefined, forget),
  isReachable: async () =>
    (await getIsWatchAppInstalled()) ? getReachability() : null,
});
