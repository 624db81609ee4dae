const { configure } = require('@testing-library/react-native');

// Queries wait for responses of the emulators.
configure({ asyncUtilTimeout: Number(process.env.QUERY_TIMEOUT_MS ?? 90_000) });

// Sync updates the store whenever a response arrives, which no act() scope can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Hermes lacks these, so the app and its libraries must work without them.
delete Array.prototype.toSorted;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The package's CommonJS build throws under Jest.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The test renderer has no native views, and the sheet warns about a scroll view without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// A slow render can outlast a toast, so one with an action stays until the test presses it.
jest.mock('react-native-toast-message', () => {
  const actualModule = jest.requireActual('react-native-toast-message');
  const { show } = actualModule.default;
  actualModule.default.show = (params) => show({ ...params, autoHide: !params.props?.action });
  return actualModule;
});
// Jest has no app manifest from which to read the URL scheme.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `keyround://${path}`,
  resolveScheme: () => 'keyround',
}));
// Hermes has no Buffer. With Node's, the package mistakes Expo's UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const actualModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return actualModule;
});
