import { FONTS } from '../config/theme';

export const FONT_FILES = {
  [FONTS.regular]: require('./LibreFranklin-Regular.ttf'),
  [FONTS.semiBold]: require('./LibreFranklin-SemiBold.ttf'),
  [FONTS.extraBold]: require('./LibreFranklin-ExtraBold.ttf'),
};
