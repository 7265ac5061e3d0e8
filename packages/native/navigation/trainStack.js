import Target from 'lucide-react-native/icons/target';
import { LabScreen } from '../screens/Lab/LabScreen';
import { TrainScreen } from '../screens/Train/TrainScreen';
import { tabStack } from './routes';

export const trainStack = tabStack(Target, {
  Train: { path: 'train', screen: () => TrainScreen },
  Lab: { path: 'train/lab', screen: () => LabScreen },
});
