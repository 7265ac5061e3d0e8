import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW = 700;

/** On a short phone the rest makes room, so that the pad needs no scrolling. */
export const useIsShort = () => useWindowDimensions().height < SHORT_WINDOW;
