import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, scheme, version } = Constants.expoConfig;

/** The settings of app.config.js. */
export const config = {
  ...extra,
  scheme,
  version,
  platform: Platform.OS,
  webUrl: Platform.OS === 'web' ? window.location.origin : extra.webUrl,
};
