import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import 'react-native-gesture-handler/jestSetup';
import { shrinkToHermes } from './phone/hermes';
import * as mockNativeFetch from './phone/nativeFetch';
import { netInfo as mockNetInfo, XMLHttpRequest } from './phone/radio';
import './phoneCapture';
import './phoneMap';

shrinkToHermes();
// As React Native and Expo set them up on a phone.
Object.assign(globalThis, {
  XMLHttpRequest,
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
});

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => mockNativeFetch);
jest.mock('@react-native-community/netinfo', () => mockNetInfo);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: require('../../app.config').default },
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./phone/Modal'));
jest.mock('expo-sharing/build/SharingNativeModule', () => require('./phone/system').sharingModule);
jest.mock(
  'expo-document-picker/build/ExpoDocumentPicker',
  () => require('./phone/system').documentPickerModule,
);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => require('./phone/system').androidPicker,
  );
}
