import { readTranslation, translationRows } from '../locales/translationSheet';
import { callOrg } from './callOrg';
import { useSettings } from './settings';
import { pickSpreadsheet, saveWorkbook } from './spreadsheets';

export function downloadStrings(language) {
  const own = useSettings.getState().orgLanguages.find(({ code }) => code === language);
  return saveWorkbook(`interface-${language}.xlsx`, {
    strings: translationRows(language, own?.strings),
  });
}

/** Uploads the file that the admin picks, if it has strings and no problem. Gives what was read. */
export async function uploadStrings({ code, nativeName, rtl }) {
  const file = await pickSpreadsheet();
  if (!file) return null;
  const read = readTranslation(file);
  const count = Object.keys(read.strings).length;
  const uploaded = count > 0 && read.problems.length === 0;
  if (uploaded)
    await callOrg('translations.upload', { code, name: nativeName, rtl, strings: read.strings });
  return { ...read, count, uploaded };
}

export const removeStrings = (code) => callOrg('translations.remove', { code });
