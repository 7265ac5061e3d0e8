import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import { FindOneScreen } from '../screens/FindOne/FindOneScreen';
import { GuideScreen } from '../screens/Guides/GuideScreen';
import { GuidesScreen } from '../screens/Guides/GuidesScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LabScreen } from '../screens/Lab/LabScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { CreditsScreen } from '../screens/Settings/CreditsScreen';
import { DancerScreen } from '../screens/Settings/DancerScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TrainScreen } from '../screens/Train/TrainScreen';
import { RoundScreen } from '../screens/Trainer/RoundScreen';
import { TrainerScreen } from '../screens/Trainer/TrainerScreen';
import { stackOf } from './routes';

export const TABS = {
  HomeTab: { icon: House, path: '', screen: () => HomeScreen },
  LibraryTab: { icon: ListMusic, path: 'library', screen: () => LibraryScreen },
  TrainTab: {
    icon: Target,
    ...stackOf({
      Train: { path: 'train', screen: () => TrainScreen },
      Trainer: { path: 'train/tap', screen: () => TrainerScreen },
      Round: { path: 'train/tap/round', screen: () => RoundScreen },
      FindOne: { path: 'train/find', screen: () => FindOneScreen },
      Lab: { path: 'train/lab', screen: () => LabScreen },
    }),
  },
  LearnTab: {
    icon: GraduationCap,
    ...stackOf({
      Learn: { path: 'learn', screen: () => LearnScreen },
      Guides: { path: 'learn/guides', screen: () => GuidesScreen },
      Guide: { path: 'learn/guides/:guideId', screen: () => GuideScreen },
    }),
  },
  ProgressTab: {
    icon: ChartLine,
    path: 'progress',
    screen: () => ProgressScreen,
  },
  SettingsTab: {
    icon: Settings,
    ...stackOf({
      Settings: { path: 'settings', screen: () => SettingsScreen },
      Dancer: { path: 'settings/dancer', screen: () => DancerScreen },
      Privacy: { path: 'settings/privacy', screen: () => PrivacyScreen },
      Credits: { path: 'settings/credits', screen: () => CreditsScreen },
    }),
  },
};
