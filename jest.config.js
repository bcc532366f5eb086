import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

// Jest needs these compiled: they ship as ES modules or as React Native source.
const ES_MODULES = '@noble|uuid|p-limit|yocto-queue|supercluster|kdbush';
const PHONE_MODULES = `${ES_MODULES}|@?react-native|@?expo|@react-navigation|standard-navigation|@?firebase|i18n-js`;

const modulePathIgnorePatterns = ['<rootDir>/.local/', '<rootDir>/bench/peers/'];

const onNode = (suite) => ({
  displayName: suite,
  testMatch: [`<rootDir>/test/${suite}/**/*.test.js`],
  modulePathIgnorePatterns,
  transform: { '\\.m?js$': '<rootDir>/test/support/esbuildTransform.cjs' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
});

const onPhone = (platform, { watchPlugins, ...preset }) => ({
  ...preset,
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  modulePathIgnorePatterns,
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${PHONE_MODULES})`],
  setupFiles: [...preset.setupFiles, '<rootDir>/test/support/phoneSetup.js'],
});

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    ...['unit', 'server', 'rules', 'faults'].map(onNode),
    onPhone('android', android),
    // A sample's documents have fixed ids, so only one platform can open it at a time.
    { ...onPhone('ios', ios), testPathIgnorePatterns: ['/test/phone/formats/'] },
  ],
};
