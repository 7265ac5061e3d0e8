import Settings from 'lucide-react-native/icons/settings';
import { CreditsScreen } from '../screens/Settings/CreditsScreen';
import { DancerScreen } from '../screens/Settings/DancerScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { tabStack } from './routes';

export const settingsStack = tabStack(Settings, {
  Settings: { path: 'settings', screen: () => SettingsScreen },
  Dancer: { path: 'settings/dancer', screen: () => DancerScreen },
  Credits: { path: 'settings/credits', screen: () => CreditsScreen },
});
