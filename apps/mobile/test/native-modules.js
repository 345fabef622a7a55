// Third-party native modules that cannot load off a phone.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => require('./phone-notifications').expoNotifications);

// These libraries' own JavaScript does load, once something stands in for the native half.
Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: require('./phone-keychain').secureStoreModule,
  ExpoSpeech: require('./phone-speech').speechModule,
  ExpoVideo: require('./phone-video').videoModule,
});
