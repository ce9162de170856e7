import NetInfo from '@react-native-community/netinfo';

import {subscribeToConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

test.each([
  [true, {isConnected: true, isInternetReachable: true}],
  [true, {isConnected: true, isInternetReachable: false}],
  [true, {isConnected: null, isInternetReachable: null}],
  [false, {isConnected: false, isInternetReachable: false}],
])('reports isOnline %s for state %j', (expectedIsOnline, state) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('returns the function that unsubscribes', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);

  expect(subscribeToConnectivity(jest.fn())).toBe(removeListener);
});

test('disables reachability requests', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
