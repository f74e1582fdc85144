import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../../../src/services/device/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

function collectOnlineStates(...states: Partial<NetInfoState>[]) {
  const onlineStates: boolean[] = [];
  createConnectivity().watchOnline(isOnline => onlineStates.push(isOnline));
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach(state => listener(state as NetInfoState));
  return onlineStates;
}

it('turns off the reachability request to a third party', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it('ignores isInternetReachable', () => {
  expect(
    collectOnlineStates({ isConnected: true, isInternetReachable: false })
  ).toEqual([true]);
});

it('treats an unknown connection as online', () => {
  expect(collectOnlineStates({ isConnected: null })).toEqual([true]);
});

it('reports only changes', () => {
  const onlineStates = collectOnlineStates(
    { isConnected: true },
    { isConnected: true },
    { isConnected: false }
  );

  expect(onlineStates).toEqual([true, false]);
});
