import { isText } from '../json.js';

export const hasWords = (text) => isText(text) && text.trim() !== '';

/** The text in the language, or else in the first of the form's languages that has it. */
export function translate(textByLanguage, language, languages) {
  if (!textByLanguage) return '';
  if (hasWords(textByLanguage[language])) return textByLanguage[language];
  const fallback = languages.find((other) => hasWords(textByLanguage[other]));
  return fallback === undefined ? '' : textByLanguage[fallback];
}
