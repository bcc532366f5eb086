import table from '../locales/generated/languageTable.js';
import { foldText } from './foldText.js';

let languages;

/** Every language that a form can be in, each `{ code, name, nativeName, rtl }`. */
export const allLanguages = () =>
  (languages ??= table.split('\n').map((line) => {
    const [code, name, nativeName, direction] = line.split('\t');
    return { code, name, nativeName, rtl: direction === 'rtl' };
  }));

/** The language with this code, English name or native name, whatever its case and accents. */
export function findLanguage(codeOrName) {
  const wanted = foldText(codeOrName);
  return (
    allLanguages().find(({ code }) => code === codeOrName) ??
    allLanguages().find(({ code, name, nativeName }) =>
      [code, name, nativeName].some((text) => foldText(text) === wanted),
    )
  );
}
