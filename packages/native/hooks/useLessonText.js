import { LESSON_TEXTS } from '@unocho/translations/lessons';
import { useLocale } from './useTranslator';

export const useLessonText = ({ id }) => LESSON_TEXTS[useLocale()][id];
