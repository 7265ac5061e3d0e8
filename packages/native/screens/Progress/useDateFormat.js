import { useMemo } from 'react';
import { useLocale } from '../../hooks/useTranslator';

/** A formatter is slow to make, so `options` should be a constant. */
export const useDateFormat = (options) => {
  const locale = useLocale();
  return useMemo(
    () => new Intl.DateTimeFormat(locale, options),
    [locale, options],
  );
};
