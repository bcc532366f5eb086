// jest-expo has no working mock of the GPS, the WebView or the files that ship with the app.
jest.mock('expo-location/build/ExpoLocation', () => require('./map/location').locationModule);
jest.mock('expo-location/build/LocationEventEmitter', () => require('./map/location'));
jest.mock('react-native-webview', () => require('./map/webView'));
jest.mock('../../device/assetText', () => ({ assetText: async () => '<!doctype html>' }));
