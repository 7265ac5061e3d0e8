import House from 'lucide-react-native/icons/house';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { tabStack } from './routes';

export const homeStack = tabStack(House, {
  Home: { path: '', screen: () => HomeScreen },
});
