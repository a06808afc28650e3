import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { IosDateTimeField } from '@/services/dateTimeField/IosDateTimeField';

function openPicker(onChange = jest.fn()) {
  render(
    <IosDateTimeField
      mode="datetime"
      value="2027-01-09T07:42:10"
      colorScheme="dark"
      onChange={onChange}
      renderTrigger={(onPress) => <Button title="Time" onPress={onPress} />}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  return screen.UNSAFE_getByType(DateTimePicker);
}

test('shows the wall-clock value in UTC with the theme of the app', () => {
  expect(openPicker().props).toMatchObject({
    value: new Date('2027-01-09T07:42:10Z'),
    timeZoneName: 'UTC',
    themeVariant: 'dark',
  });
});

test('reports the picked wall-clock time without seconds', () => {
  const onChange = jest.fn();

  openPicker(onChange).props.onValueChange({}, new Date('2027-01-08T21:05:10Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-08T21:05:00');
});
