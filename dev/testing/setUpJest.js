jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views; give it a phone-sized window with 80-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// A warning or a logged error fails its test. A test that expects one passes its own `logError`.
const consoleMessages = [];
console.error = (...parts) => consoleMessages.push(parts);
console.warn = (...parts) => {
  // @react-navigation/stack reads this deprecated API only under the mocked React Native version.
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    console.error(...parts);
  }
};

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
