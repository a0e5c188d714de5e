// Replaces third-party native modules with the mocks that their packages provide.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('react-native-reanimated').setUpTests();

// The Jest setup of FlashList 2.0.2 mocks the list with a missing export. Only its layout mock stays.
jest.unmock('@shopify/flash-list');

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Notifying at once keeps the re-render after a write inside the test's act() scope.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);
