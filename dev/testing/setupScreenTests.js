require('react-native-gesture-handler/jestSetup');

// Starting the app can take seconds on a busy machine, and `findBy` queries default to one.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Nothing is laid out in Jest. FlashList's own setup reports sizes that fit only nine rows, as
// `jest.fn` values that `resetAllMocks` erases; these fit about forty.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});
