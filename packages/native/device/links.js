import { openURL } from 'expo-linking';
import { logError } from './errorLog';

/** Resolves to whether something opened the link. */
export const openLink = (link) =>
  openURL(link).then(
    () => true,
    (error) => {
      logError(error);
      return false;
    },
  );
