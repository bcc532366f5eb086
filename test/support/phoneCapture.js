// jest-expo has no working mock of these native modules. Each package's own JavaScript still runs.
jest.mock('expo-camera/build/ExpoCamera', () => require('./capture/camera').NativeCamera);
jest.mock('expo-camera/build/ExpoCameraManager', () => require('./capture/camera').cameraModule);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./capture/pictures').manipulatorModule,
);
jest.mock('expo-audio/build/AudioModule', () => require('./capture/sound').audioModule);
jest.mock('expo-video/build/NativeVideoModule', () => require('./capture/sound').videoModule);
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  digest: (algorithm, output, data) =>
    output.set(require('node:crypto').createHash(algorithm).update(data).digest()),
}));
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: (view, options, done) => done(btoa('{"drawn":true}')) },
}));
