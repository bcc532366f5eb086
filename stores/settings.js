import { create } from 'zustand';
import { deviceLanguages } from '../device/language';
import { installLanguage, INTERFACE_LANGUAGES } from '../locales';
import { createTranslator } from '../locales/translator';
import { settingsRecord } from '../models/deviceSettings';

/** `chosen` is what the user picked. Until they pick an offered language, the device's is used. */
function stateFor(chosen, orgLanguages) {
  const offered = new Map(
    [...INTERFACE_LANGUAGES, ...orgLanguages].map((language) => [language.code, language]),
  );
  const ui_lang = [chosen.ui_lang, ...deviceLanguages(), 'en'].find((code) => offered.has(code));
  const { strings, rtl } = offered.get(ui_lang);
  installLanguage(ui_lang, strings);
  return {
    chosen,
    orgLanguages,
    languages: [...offered.values()],
    ui_lang,
    form_lang: chosen.form_lang,
    direction: rtl ? 'rtl' : 'ltr',
    translator: createTranslator(ui_lang),
  };
}

export const useSettings = create(() => stateFor({ ui_lang: null, form_lang: null }, []));

/** `t`, and the rest of what createTranslator gives. */
export const useTranslator = () => useSettings((state) => state.translator);
export const getTranslator = () => useSettings.getState().translator;
export const useDirection = () => useSettings((state) => state.direction);

const applyChosen = (chosen) =>
  useSettings.setState(({ orgLanguages }) => stateFor(chosen, orgLanguages));

/** Each is `{ code, name, rtl, strings }`. */
export function offerOrgLanguages(languages) {
  const { chosen, orgLanguages } = useSettings.getState();
  if (languages.length || orgLanguages.length) useSettings.setState(stateFor(chosen, languages));
}

export async function restoreSettings() {
  const chosen = await settingsRecord.read();
  if (chosen) applyChosen(chosen);
}

export async function changeSettings(changes) {
  const chosen = { ...useSettings.getState().chosen, ...changes };
  await settingsRecord.write(chosen);
  applyChosen(chosen);
}
