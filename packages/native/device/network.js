import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` when the connection comes, goes or changes, until stopped. */
export const onNetworkChange = (listener) => {
  let last;
  const subscription = addNetworkStateListener((state) => {
    // Android also reports every change of signal strength.
    const now = `${state.type} ${state.isInternetReachable}`;
    if (now !== last) listener();
    last = now;
  });
  return () => subscription.remove();
};
