import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../tests/support/native/setPlatform';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

const buildPicker = props => (
  <DatePicker
    value="2027-01-31"
    onChange={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);

const selectDate = date =>
  getPickerProps().onValueChange(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

describe.each([
  ['ios', 'inline'],
  ['android', 'default'],
])('DatePicker on %s', (platform, display) => {
  setPlatform(platform);

  it(`uses the ${display} display`, () => {
    render(buildPicker());

    expect(getPickerProps().display).toBe(display);
  });

  it('shows the value as a local date', () => {
    render(buildPicker());

    expect(getPickerProps().value).toEqual(new Date(2027, 0, 31));
  });

  it('allows the whole of the first and last day', () => {
    render(
      buildPicker({ minimumDate: '2027-01-01', maximumDate: '2027-01-31' }),
    );

    expect(getPickerProps()).toMatchObject({
      minimumDate: new Date(2027, 0, 1),
      maximumDate: new Date(2027, 0, 31, 23, 59, 59, 999),
    });
  });

  it('reports the local calendar date that was selected', () => {
    const onChange = jest.fn();
    render(buildPicker({ onChange }));

    selectDate(new Date(2027, 2, 2, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-03-02');
  });

  it('reports a dismissal', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getPickerProps().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('passes the library the same handlers after a re-render', () => {
    render(buildPicker());
    const { onValueChange, onDismiss } = getPickerProps();

    screen.rerender(buildPicker());

    expect(getPickerProps().onValueChange).toBe(onValueChange);
    expect(getPickerProps().onDismiss).toBe(onDismiss);
  });

  it('calls the latest onChange', () => {
    const onChange = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({ onChange }));

    selectDate(new Date(2027, 2, 2));

    expect(onChange).toHaveBeenCalledTimes(1);
  });
});
