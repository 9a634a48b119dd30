import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '../network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, true],
  [{}, false],
])('reads %j as isOffline: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.checkIsOffline()).toBe(expected);
});

test('reports a lost connection', () => {
  const listener = jest.fn();
  network.addListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(true);
});
