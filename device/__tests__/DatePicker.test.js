import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

test('opens on local midnight of its date, and allows all of the last day', () => {
  render(<DatePicker value="2026-10-09" maxDate="2027-01-08" />);

  expect(getNativeProps()).toMatchObject({
    value: new Date('2026-10-08T22:00:00Z'),
    maximumDate: new Date('2027-01-08T22:59:59.999Z'),
  });
});

test('reports the local date of a time that is the day before in UTC', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2026-10-09" onChange={onChange} />);

  getNativeProps().onValueChange({}, new Date('2026-06-30T22:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('2026-07-01');
});

test('is inline on iOS and a dialog on Android', () => {
  render(<DatePicker value="2026-10-09" />);

  expect(getNativeProps().display).toBe({ ios: 'inline', android: 'default' }[Platform.OS]);
});

test('keeps its callback between renders, so that Android does not reset the dialog', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2026-10-09" onChange={onChange} />);
  const firstCallback = getNativeProps().onValueChange;

  screen.rerender(<DatePicker value="2026-10-09" onChange={onChange} />);

  expect(getNativeProps().onValueChange).toBe(firstCallback);
});
