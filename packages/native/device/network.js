import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` when the connection comes, goes or changes, until stopped. */
export const onNetworkChange = (listener) => {
  const subscription = addNetworkStateListener(() => listener());
  return () => subscription.remove();
};
