import { create } from 'zustand';
import { deviceLanguages } from '../device/language';
import { INTERFACE_LANGUAGES } from '../locales';
import { createTranslator } from '../locales/translator';
import { settingsRecord } from '../models/deviceSettings';

const isOffered = (language) => INTERFACE_LANGUAGES.some(({ code }) => code === language);
const withTranslator = (settings) => ({
  ...settings,
  translator: createTranslator(settings.ui_lang),
});

export const useSettings = create(() =>
  withTranslator({ ui_lang: deviceLanguages().find(isOffered) ?? 'en', form_lang: null }),
);

/** `{ t, language, describeError, formatMoment, formatDay, formatNumber, formatBytes }` */
export const useTranslator = () => useSettings((state) => state.translator);
export const getTranslator = () => useSettings.getState().translator;

export async function restoreSettings() {
  const settings = await settingsRecord.read();
  if (settings) useSettings.setState(withTranslator(settings));
}

export async function changeSettings(changes) {
  const { translator, ...settings } = { ...useSettings.getState(), ...changes };
  await settingsRecord.write(settings);
  useSettings.setState(withTranslator(settings));
}
