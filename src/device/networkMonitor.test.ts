import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function subscribeWhileOffline() {
  const remove = jest.fn();
  const listener = jest.fn();
  const initialState = Promise.resolve({ isConnected: false });
  addNetworkStateListener.mockReturnValue({ remove });
  getNetworkStateAsync.mockReturnValue(initialState);
  const unsubscribe = networkMonitor.subscribe(listener);
  return { listener, remove, unsubscribe, initialState, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test('reports the initial state and then each change', async () => {
  const { listener, initialState, emitState } = subscribeWhileOffline();

  await initialState;
  emitState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an initial state that arrives after a change is ignored', async () => {
  const { listener, initialState, emitState } = subscribeWhileOffline();

  emitState({ isConnected: true });
  await initialState;

  expect(listener.mock.calls).toEqual([[true]]);
});

test('unsubscribing removes the native listener', () => {
  const { remove, unsubscribe } = subscribeWhileOffline();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
