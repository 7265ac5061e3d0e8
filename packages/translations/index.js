import { I18n } from 'i18n-js';
import * as en from './langs/en/index.js';
import * as es from './langs/es/index.js';

/** Each language under its own name for itself. */
export const LANGUAGES = { en: 'English', es: 'Español' };

export const STRINGS = { en: { ...en }, es: { ...es } };

const i18n = new I18n();
// Given to the constructor, every string would be copied at launch.
i18n.translations = STRINGS;

// In one pass: i18n-js would read "{{…}}" or "$&" in a user's title as syntax.
i18n.interpolate = (_, sentence, values) =>
  sentence.replace(/{{(\w+)}}/g, (blank, name) => values[name] ?? blank);

export const translatorFor = (locale) => (key, values) =>
  i18n.t(key, { ...values, locale });
