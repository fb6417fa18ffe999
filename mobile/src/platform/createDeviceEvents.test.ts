import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceEvents } from './createDeviceEvents';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('disables the reachability request to a third party', () => {
  createDeviceEvents();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports each change of network once', () => {
  const reports = [];
  createDeviceEvents().onNetworkChange((isOnline) => reports.push(isOnline));
  for (const type of ['wifi', 'wifi', 'none', 'cellular']) {
    NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: type !== 'none' });
  }
  expect(reports).toEqual([true, false, true]);
});

test('does not report the inactive state as the background', () => {
  const reports = [];
  createDeviceEvents().onForegroundChange((isForeground) => reports.push(isForeground));
  for (const state of ['inactive', 'background', 'active'])
    AppState.addEventListener.mock.lastCall[1](state);
  expect(reports).toEqual([false, true]);
});
