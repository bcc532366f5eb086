import { getLocales } from 'expo-localization';

/**
 * The device's languages in order of preference, each as its whole tag and then ever shorter:
 * zh-Hant-TW, zh-Hant, zh. Android's `languageCode` is no use, as it calls Indonesian "in".
 */
export const deviceLanguages = () =>
  getLocales().flatMap(({ languageTag }) =>
    languageTag.split('-').map((_, cut, parts) => parts.slice(0, parts.length - cut).join('-')),
  );
