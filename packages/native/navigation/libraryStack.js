import ListMusic from 'lucide-react-native/icons/list-music';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { tabStack } from './routes';

export const libraryStack = tabStack(ListMusic, {
  Library: { path: 'library', screen: () => LibraryScreen },
});
