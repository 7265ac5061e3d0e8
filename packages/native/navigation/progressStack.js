import ChartLine from 'lucide-react-native/icons/chart-line';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { tabStack } from './routes';

export const progressStack = tabStack(ChartLine, {
  Progress: { path: 'progress', screen: () => ProgressScreen },
});
