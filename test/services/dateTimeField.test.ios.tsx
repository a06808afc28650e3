import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { IosDateTimeField } from '@/services/dateTimeField';

const onChange = jest.fn();

/** Returns the props of each wheel. */
function openWheels(mode = 'datetime') {
  render(
    <IosDateTimeField
      mode={mode}
      value="2027-01-09T07:42:10"
      colorScheme="dark"
      onChange={onChange}
      renderTrigger={(onPress) => <Button title="Time" onPress={onPress} />}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  return screen.UNSAFE_getAllByType(DateTimePicker).map((wheel) => wheel.props);
}

test.each([
  ['datetime', ['date', 'time']],
  ['date', ['date']],
  ['time', ['time']],
])('the %s mode shows the wheels %j', (mode, expectedModes) => {
  expect(openWheels(mode).map((wheel) => wheel.mode)).toEqual(expectedModes);
});

test('shows the wall-clock value in UTC with the theme of the app', () => {
  const expectedProps = {
    value: new Date('2027-01-09T07:42:10Z'),
    timeZoneName: 'UTC',
    themeVariant: 'dark',
  };

  expect(openWheels()).toMatchObject([expectedProps, expectedProps]);
});

test('the date wheel changes only the date', () => {
  const [dateWheel] = openWheels();

  dateWheel.onValueChange({}, new Date('2027-01-08T00:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-08T07:42:00');
});

test('the time wheel changes only the time, and drops the seconds', () => {
  const [, timeWheel] = openWheels();

  timeWheel.onValueChange({}, new Date('2027-01-10T21:05:10Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-09T21:05:00');
});
