import 'react-native-gesture-handler/jestSetup';

// An app never exits, and leaves timers behind (retries, cache clean-up) that must not keep Jest alive.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => start(...args).unref();
}

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
// expo-video patches its native class at import, and the presets do not provide one.
jest.mock('expo-video', () => require('./expo-video'));
// Nothing is laid out under Jest, and FlashList draws no rows without sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(390, 844),
    measureFirstChildLayout: sized(390, 844),
    measureItemLayout: sized(100, 100),
  };
});
// Both reach for their native module at import.
jest.mock('expo-audio', () => require('./native-audio').expoAudio);
jest.mock('../../../node_modules/react-native-track-player/lib/module/NativeTrackPlayer', () => ({
  __esModule: true,
  default: require('./native-audio').nativeTrackPlayer,
}));
// On Android the date picker demands its four native dialogs at import.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    open: async () => ({ action: 'dismissedAction' }),
    dismiss: async () => true,
  }));
}
// react-native-webrtc takes its native module at import.
require('react-native').NativeModules.WebRTCModule = require('./native-webrtc').webRtcModule;
