import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectivity } from '../../src/adapters/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const [configuration] = NetInfo.configure.mock.lastCall;

it('disables the reachability requests to a third party', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [reportNetworkState] = NetInfo.addEventListener.mock.lastCall;

  reportNetworkState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('refreshes the network state when the app becomes active', () => {
  connectivity.subscribe(jest.fn());
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('background');
  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
