import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { GuideScreen } from '../screens/Guides/GuideScreen';
import { GuidesScreen } from '../screens/Guides/GuidesScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { tabStack } from './routes';

export const learnStack = tabStack(GraduationCap, {
  Learn: { path: 'learn', screen: () => LearnScreen },
  Guides: { path: 'learn/guides', screen: () => GuidesScreen },
  Guide: { path: 'learn/guides/:guideId', screen: () => GuideScreen },
});
