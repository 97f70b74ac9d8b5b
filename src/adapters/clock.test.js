import { getTimeZone } from 'react-native-localize';

import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

afterEach(() => jest.useRealTimers());

describe('clock', () => {
  it('gives the system time', () => {
    jest.useFakeTimers({ now: 1800000000000 });

    expect(clock.now()).toBe(1800000000000);
  });

  it('follows a change of time zone', () => {
    getTimeZone.mockReturnValue('America/Los_Angeles');
    clock.getTimeZone();

    getTimeZone.mockReturnValue('America/Denver');

    expect(clock.getTimeZone()).toBe('America/Denver');
  });
});
