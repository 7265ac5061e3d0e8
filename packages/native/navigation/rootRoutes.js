import { AddSongScreen } from '../screens/AddSong/AddSongScreen';
import { EditSongDialog } from '../screens/EditSongDialog';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SongDetailScreen } from '../screens/SongDetail/SongDetailScreen';
import { TAB_LINKS, TabNavigator } from './TabNavigator';

export const FIRST_RUN = {
  Onboarding: { path: 'welcome', screen: () => OnboardingScreen },
};

// Songs open from several tabs, and Back returns to whichever it was.
export const PAGES = {
  Tabs: { screens: TAB_LINKS, screen: () => TabNavigator },
  AddSong: { path: 'add', screen: () => AddSongScreen },
  SongDetail: { path: 'songs/:songId', screen: () => SongDetailScreen },
};

export const DIALOGS = {
  EditSong: { path: 'songs/:songId/details', screen: () => EditSongDialog },
};
