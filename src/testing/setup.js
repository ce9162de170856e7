import {format} from 'node:util';

import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {network} from './network';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 20_000});
jest.retryTimes(process.env.CI ? 1 : 0, {logErrorsBeforeRetry: true});

// A test can end during a request. Its timeout, or a cache's expiry, must not keep the worker from exiting.
const setNodeTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => setNodeTimeout(...args).unref();

const consoleMessages = [];

beforeEach(() => {
  // Responses from the real server update the screen at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  network.resetNetwork();
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  network.failStalledRequests();
  // A test that expects a warning replaces the implementation of `console.warn`.
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.splice(0).join('\n')}`);
  }
});
