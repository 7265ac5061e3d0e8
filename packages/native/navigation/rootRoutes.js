import { AddSongScreen } from '../screens/AddSong/AddSongScreen';
import { BeatMarkerScreen } from '../screens/BeatMarker/BeatMarkerScreen';
import { CalibrationDialog } from '../screens/Calibration/CalibrationDialog';
import { ChangeLinkDialog } from '../screens/ChangeLinkDialog';
import { CountAlongScreen } from '../screens/CountAlong/CountAlongScreen';
import { EditSongDialog } from '../screens/EditSongDialog';
import { LessonScreen } from '../screens/Lesson/LessonScreen';
import { ShareSongsDialog } from '../screens/Library/ShareSongsDialog';
import { MapEditorScreen } from '../screens/MapEditor/MapEditorScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OpeningScreen } from '../screens/Opening/OpeningScreen';
import { SongDetailScreen } from '../screens/SongDetail/SongDetailScreen';
import { StoreDialog } from '../screens/Store/StoreDialog';
import { TAB_LINKS, TabNavigator } from './TabNavigator';

export const FIRST_RUN = {
  Onboarding: { path: 'welcome', screen: () => OnboardingScreen },
};

// Songs and lessons open from several tabs, and Back returns to whichever it was.
export const PAGES = {
  Tabs: { screens: TAB_LINKS, screen: () => TabNavigator },
  Lesson: { path: 'lessons/:lessonId', screen: () => LessonScreen },
  AddSong: { path: 'add', screen: () => AddSongScreen },
  SongDetail: { path: 'songs/:songId', screen: () => SongDetailScreen },
  BeatMarker: {
    path: 'songs/:songId/beats',
    // A share can lead to another song's Check, which must not replace this draft.
    getId: ({ params }) => params.songId,
    screen: () => BeatMarkerScreen,
  },
  Opening: { path: 'songs/:songId/opening', screen: () => OpeningScreen },
  MapEditor: { path: 'songs/:songId/map', screen: () => MapEditorScreen },
  CountAlong: {
    path: 'songs/:songId/count',
    parse: { section: Number },
    screen: () => CountAlongScreen,
  },
};

export const DIALOGS = {
  EditSong: { path: 'songs/:songId/details', screen: () => EditSongDialog },
  ChangeLink: { path: 'songs/:songId/link', screen: () => ChangeLinkDialog },
  ShareSongs: { path: 'class-set', screen: () => ShareSongsDialog },
  Calibration: { path: 'calibration', screen: () => CalibrationDialog },
  Store: { path: 'store', screen: () => StoreDialog },
};
