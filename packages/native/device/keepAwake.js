import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the display on until the returned function is called. */
export const keepAwake = (holder) => {
  // A hidden tab or a battery saver may refuse, and counting goes on anyway.
  const asked = activateKeepAwakeAsync(holder).catch(() => {});
  return () => {
    asked.then(() => deactivateKeepAwake(holder)).catch(() => {});
  };
};
