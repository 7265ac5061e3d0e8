import Settings from 'lucide-react-native/icons/settings';
import { DancerScreen } from '../screens/Settings/DancerScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { tabStack } from './routes';

export const settingsStack = tabStack(Settings, {
  Settings: { path: 'settings', screen: () => SettingsScreen },
  Dancer: { path: 'settings/dancer', screen: () => DancerScreen },
});
