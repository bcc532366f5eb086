import { getLocales } from 'expo-localization';

/** The codes of the languages that the device is set to, in order of preference. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
