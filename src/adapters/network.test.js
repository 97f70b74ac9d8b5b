import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const OFFLINE = {
  type: 'none',
  isConnected: false,
  isInternetReachable: false,
};
const UNKNOWN = {
  type: 'unknown',
  isConnected: null,
  isInternetReachable: null,
};
const ANDROID_ONLINE = {
  type: 'cellular',
  isConnected: true,
  isInternetReachable: true,
};
// Without its probe, iOS always reports the internet as unreachable.
const IOS_ONLINE = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: false,
};

const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

describe('network', () => {
  it('is online until the first state arrives', () => {
    expect(createNetwork().isOnline()).toBe(true);
  });

  it.each([
    [true, IOS_ONLINE],
    [true, ANDROID_ONLINE],
    [true, UNKNOWN],
    [false, OFFLINE],
  ])('gives %s for %j', (expected, state) => {
    const network = createNetwork();

    emitState(state);

    expect(network.isOnline()).toBe(expected);
  });

  it('notifies a listener only of changes', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    [IOS_ONLINE, OFFLINE, OFFLINE, IOS_ONLINE].forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('stops notifying after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = createNetwork().subscribe(listener);

    unsubscribe();
    emitState(OFFLINE);

    expect(listener).not.toHaveBeenCalled();
  });

  it('disables the reachability probe', () => {
    createNetwork();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });
});
