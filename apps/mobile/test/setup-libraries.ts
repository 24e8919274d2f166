import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Queries wait for a real server, on a machine that can be busy with other test workers.
configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup first yields to the event loop, where animation timers would fire outside `act`.
afterEach(() => cleanupAsync());

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// FlashList's own jestSetup.js does the same, but in 2.0.2 it also replaces FlashList with undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
