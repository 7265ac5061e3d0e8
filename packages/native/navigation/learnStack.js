import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { tabStack } from './routes';

export const learnStack = tabStack(GraduationCap, {
  Learn: { path: 'learn', screen: () => LearnScreen },
});
