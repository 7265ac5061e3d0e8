import { openURL } from 'expo-linking';

/** Resolves to whether something opened the link. */
export const openLink = (link) =>
  openURL(link).then(
    () => true,
    () => false,
  );
