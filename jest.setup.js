jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// Tests provoke the failures that logFailure reports. console.error stays visible.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

// React records a stack for every element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;
