import { LANGUAGES } from '@unocho/translations';
import { findBestLanguageTag } from 'react-native-localize';

export const deviceLanguage = () =>
  findBestLanguageTag(Object.keys(LANGUAGES))?.languageTag ?? 'en';
