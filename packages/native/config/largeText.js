import { PixelRatio } from 'react-native';

/** Fills a row that wraps, and takes a line of its own once text needs it. */
export const roomForText = (leastWidth) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: leastWidth * PixelRatio.getFontScale(),
});
