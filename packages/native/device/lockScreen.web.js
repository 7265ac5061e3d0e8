// A browser ties its media keys to what is heard, and drops them with it.

export const showOnLockScreen = ({ deck, metadata, isPlaying }) =>
  isPlaying && deck?.showOnLockScreen(metadata);

export const clearLockScreen = () => {};
