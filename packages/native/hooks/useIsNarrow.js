import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 370;

/** Whether rows of controls need their short labels to stay on one line. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
};
