import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export const openPicked = ({ uri }) => {
  const file = new File(uri);
  return {
    size: file.size,
    bytes: () => file.bytes(),
    // iOS hands over a copy. Android hands over the user's own file.
    close: () => Platform.OS === 'ios' && file.delete(),
  };
};
