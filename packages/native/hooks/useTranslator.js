import { translatorFor } from '@unocho/translations';
import { useMemo } from 'react';
import { useProfile } from '../stores/profile';

export const useLocale = () => useProfile((profile) => profile.locale);

export const useTranslator = () => {
  const locale = useLocale();
  return useMemo(() => translatorFor(locale), [locale]);
};
