import { AppState } from 'react-native';

import { appState } from './appState';

const emitState = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('appState', () => {
  it.each([
    ['ios', ['inactive', 'background', 'active']],
    ['android', ['background', 'active']],
  ])('reports leaving and returning once each on %s', (platform, states) => {
    const listener = jest.fn();
    appState.subscribe(listener);

    states.forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('reports the iOS app switcher as leaving the foreground', () => {
    const listener = jest.fn();
    appState.subscribe(listener);

    emitState('inactive');

    expect(listener).toHaveBeenCalledWith(false);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = appState.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
