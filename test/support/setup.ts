jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('expo-video', () => ({
  useVideoPlayer: () => ({
    status: 'readyToPlay',
    play() {},
    addListener: () => ({ remove() {} }),
  }),
  VideoView: () => null,
}));

jest.mock('expo-localization', () => ({
  useLocales: jest.fn(),
  useCalendars: jest.fn(),
}));

// The mock of View has no size.
require('react-native').View.prototype.getBoundingClientRect = () => ({ width: 324 });

// Nothing is laid out under Jest, and FlashList renders no item in a viewport without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// react-native-modal uses InteractionManager, whose deprecation notice would repeat in every file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) printWarning(message, ...details);
};

afterEach(() => {
  expect(require('./loggedErrors').takeUnexpectedErrors()).toEqual([]);
});
