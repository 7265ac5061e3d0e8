import Target from 'lucide-react-native/icons/target';
import { LabScreen } from '../screens/Lab/LabScreen';
import { TrainScreen } from '../screens/Train/TrainScreen';
import { RoundScreen } from '../screens/Trainer/RoundScreen';
import { TrainerScreen } from '../screens/Trainer/TrainerScreen';
import { tabStack } from './routes';

export const trainStack = tabStack(Target, {
  Train: { path: 'train', screen: () => TrainScreen },
  Trainer: { path: 'train/tap', screen: () => TrainerScreen },
  Round: { path: 'train/tap/round', screen: () => RoundScreen },
  Lab: { path: 'train/lab', screen: () => LabScreen },
});
