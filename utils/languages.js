import { findLanguage } from './languageTable.js';

const known = new Map();

// A form may call its language 'pt', 'pt-BR', 'Portuguese' or anything else.
function lookUp(language) {
  if (!known.has(language))
    known.set(language, findLanguage(language) ?? findLanguage(language.split('-')[0]));
  return known.get(language);
}

/** The standard code of a form's language, if it is a known one. */
export const languageCode = (language) => lookUp(language)?.code;

/** The language's name for itself, with its region if it has one. */
export function languageName(language) {
  const { code, nativeName } = lookUp(language) ?? { nativeName: language };
  return language.startsWith(`${code}-`)
    ? `${nativeName} (${language.slice(code.length + 1)})`
    : nativeName;
}

export const directionOf = (language) => (lookUp(language)?.rtl ? 'rtl' : 'ltr');

/** The one of a form's languages that is the wished one, if any. */
export const matchLanguage = (languages, wish) =>
  languages.find((language) => language === wish) ??
  languages.find((language) => lookUp(language) && lookUp(language) === lookUp(wish));

/** The first of the wishes that a form offers, else the form's first language. */
export const chooseLanguage = (languages, wishes) =>
  wishes.map((wish) => wish && matchLanguage(languages, wish)).find(Boolean) ?? languages[0];
