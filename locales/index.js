import { I18n } from 'i18n-js';
import { fillPlaceholders, flatten, hasSamePlaceholders, nest } from './strings';

/** The languages that ship with the app. Each is read on its first use. */
export const INTERFACE_LANGUAGES = [
  { code: 'en', name: 'English', read: () => require('./en').default },
  { code: 'th', name: 'ไทย', read: () => require('./th').default },
  { code: 'es', name: 'Español', read: () => [require('./es.json')] },
  { code: 'fr', name: 'Français', read: () => [require('./fr.json')] },
  { code: 'pt', name: 'Português', read: () => [require('./pt.json')] },
  { code: 'ar', name: 'العربية', rtl: true, read: () => [require('./ar.json')] },
  { code: 'sw', name: 'Kiswahili', read: () => [require('./sw.json')] },
  { code: 'hi', name: 'हिन्दी', read: () => [require('./hi.json')] },
];

export const isShipped = (language) => INTERFACE_LANGUAGES.some(({ code }) => code === language);

export const i18n = new I18n({});
// The library's own fills one placeholder after another, so it would read a user's text as one.
i18n.interpolate = (_, text, params) => fillPlaceholders(text, params);

/** A shipped language's strings, by dotted key. */
export const shippedStrings = (language) =>
  flatten(INTERFACE_LANGUAGES.find(({ code }) => code === language)?.read() ?? []);

/** Gives i18n-js a language: an org's own strings, over the shipped ones, over English. */
export function installLanguage(language, ownStrings = {}) {
  const strings = { ...shippedStrings('en'), ...shippedStrings(language) };
  for (const [key, text] of Object.entries(ownStrings)) {
    // A later release may have dropped the string or changed its placeholders.
    if (Object.hasOwn(strings, key) && hasSamePlaceholders(key, strings[key], text))
      strings[key] = text;
  }
  i18n.translations[language] = nest(strings);
}
