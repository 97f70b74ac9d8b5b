import { fireEvent, render, screen } from '@testing-library/react-native';

import Button from './Button';

const pressAt = timeStamp =>
  fireEvent.press(screen.getByRole('button'), { timeStamp });

describe('Button', () => {
  it.each([
    ['once for a double tap', 1150, 1],
    ['twice for two separate taps', 1600, 2],
  ])('acts %s', (_title, secondTimestamp, expectedCount) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} />);

    pressAt(1000);
    pressAt(secondTimestamp);

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  it('ignores taps while the promise from onPress is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);

    pressAt(1000);
    pressAt(9000);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each(['busy', 'disabled'])('ignores taps while %s', propName => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

    pressAt(1000);

    expect(onPress).not.toHaveBeenCalled();
  });
});
