import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { AndroidDateTimeField } from '@/services/dateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();

function openField(mode: string) {
  render(
    <AndroidDateTimeField
      mode={mode}
      value="2027-01-09T07:42:00"
      locale={{ uses24HourClock: true }}
      onChange={onChange}
      renderTrigger={(onPress) => <Button title="Time" onPress={onPress} />}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens the time dialog on the picked date', () => {
  openField('datetime');

  getDialogOptions().onValueChange({}, new Date('2027-01-05T07:42:00Z'));

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-05T07:42:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

test('reports a value only after both dialogs', () => {
  openField('datetime');

  getDialogOptions().onValueChange({}, new Date('2027-01-05T07:42:00Z'));
  getDialogOptions().onValueChange({}, new Date('2027-01-05T21:05:00Z'));

  expect(onChange.mock.calls).toEqual([['2027-01-05T21:05:00']]);
});

test('the date mode needs one dialog', () => {
  openField('date');

  getDialogOptions().onValueChange({}, new Date('2027-01-05T07:42:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-05T07:42:00');
});

test('dismisses its dialogs on unmount', () => {
  openField('datetime');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
});
