const { format } = require('node:util');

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

// The preview is a production build, so only these tests see React's development warnings.
const ALLOWED_MESSAGES = [
  // react-native-modal still reads it. React Native 0.86 keeps it as a stub.
  /^InteractionManager has been deprecated/,
  // Sagas, timers and animations update the whole app between a test's steps.
  /^An update to .* inside a test was not wrapped in act/,
];
const unexpectedMessages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!ALLOWED_MESSAGES.some((pattern) => pattern.test(message))) {
      unexpectedMessages.push(new Error(`console.${level}: ${message}`));
    }
  };
}

afterEach(() => {
  const errors = unexpectedMessages.splice(0);
  if (errors.length > 0) throw new Error(errors.map(({ stack }) => stack).join('\n\n'));
});
