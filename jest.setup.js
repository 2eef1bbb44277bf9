jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Dialogs, banners and fields finish their animations at once, so no frame lands outside act().
jest.spyOn(require('react-native').Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

require('react-native-reanimated').setUpTests();

// Tests provoke the failures that logFailure reports. console.error stays visible.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

// React records a stack for every element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

// The library's own cleanup first yields to timers, and the tab view's then updates outside act().
afterEach(require('@testing-library/react-native/pure').cleanupAsync);
