import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitorAdapter } from './createNetworkMonitorAdapter';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: { configure: jest.fn(), addEventListener: jest.fn() },
  NetInfoStateType: { cellular: 'cellular' },
}));

beforeEach(jest.clearAllMocks);

test('the reachability request is turned off', () => {
  createNetworkMonitorAdapter();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: 'unknown', isConnected: null }, null],
  [{ type: 'none', isConnected: false }, 'offline'],
  [{ type: 'cellular', isConnected: true }, 'cellular'],
  [{ type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }, 'cellular'],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, 'unmetered'],
])('the state %j is reported as %s', (state, expectedType) => {
  const networkMonitor = createNetworkMonitorAdapter();

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(networkMonitor.getConnectionType()).toBe(expectedType);
});
