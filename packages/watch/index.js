import { requireOptionalNativeModule } from 'expo';

/** The `WatchLink` to an Apple Watch. Only iOS has a watch face so far. */
export const openWatchLink = () => {
  const link = requireOptionalNativeModule('UnochoWatchLink');
  if (!link) return undefined;
  link.activate();
  return {
    send: ({ beat, section, ts }) => link.send(beat, ts, section),
    isReachable: async () => (link.hasWatch() ? link.isReachable() : null),
  };
};
