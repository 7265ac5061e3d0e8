import { useWindowDimensions } from 'react-native';

const USUAL_NEED = 700;

/** Whether the window is lower than a screen needs for its full layout. */
export const useIsShort = (neededHeight = USUAL_NEED) =>
  useWindowDimensions().height < neededHeight;
