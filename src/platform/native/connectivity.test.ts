import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('disables the reachability probe once, before any subscription', () => {
  NetInfo.configure.mockClear();

  const connectivity = createConnectivity();
  const [configuration] = NetInfo.configure.mock.lastCall;
  connectivity.subscribe(jest.fn());

  expect(configuration.reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, true],
])('reports the state %j as isConnected=%s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);

  expect(listener.mock.calls).toEqual([[expectedIsConnected]]);
});

it('reports a change of the link type as a lost link and a new one', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'cellular']) {
    emitState({ type, isConnected: true });
  }

  expect(listener.mock.calls.flat()).toEqual([true, true, false, true]);
});

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);

  const unsubscribe = createConnectivity().subscribe(jest.fn());
  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
