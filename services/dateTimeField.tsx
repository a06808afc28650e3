import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { convertToUtcDate, parseUtc, type LocalDateTime } from '@/domain/timestamps';

import type { DateTimeFieldProps } from './types';

type PickerMode = 'date' | 'time';

/** The picker runs in UTC, so it shows `value` unchanged whatever the device's zone is. */
function createPickerProps(
  mode: PickerMode,
  value: LocalDateTime,
  onPick: (pickedValue: LocalDateTime) => void,
) {
  const currentDate = convertToUtcDate(value);

  function onValueChange(_event: unknown, pickedDate: Date) {
    const datePart = parseUtc(mode === 'date' ? pickedDate : currentDate).format('YYYY-MM-DD');
    const timePart = parseUtc(mode === 'time' ? pickedDate : currentDate).format('HH:mm');
    onPick(`${datePart}T${timePart}:00`);
  }

  return { mode, value: currentDate, timeZoneName: 'UTC', onValueChange };
}

function dismissDialogs() {
  void DateTimePickerAndroid.dismiss('date');
  void DateTimePickerAndroid.dismiss('time');
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimeField({
  mode,
  value,
  onChange,
  locale,
  renderTrigger,
}: DateTimeFieldProps) {
  // A native dialog outlives the component and would stay above the lock screen.
  useEffect(() => dismissDialogs, []);

  function openDialog(...args: Parameters<typeof createPickerProps>) {
    DateTimePickerAndroid.open({ ...createPickerProps(...args), is24Hour: locale.uses24HourClock });
  }

  function openPicker() {
    if (mode === 'datetime') {
      openDialog('date', value, (pickedDate) => openDialog('time', pickedDate, onChange));
    } else {
      openDialog(mode, value, onChange);
    }
  }

  return renderTrigger(openPicker);
}

/** Expands inline wheels. A popover would stay above the lock screen. */
export function IosDateTimeField({
  mode,
  value,
  onChange,
  colorScheme,
  renderTrigger,
}: DateTimeFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The combined wheel has a "Today" row, which would be the current date in UTC.
  const wheelModes: PickerMode[] = mode === 'datetime' ? ['date', 'time'] : [mode];

  function togglePicker() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      {renderTrigger(togglePicker)}
      {isExpanded &&
        wheelModes.map((wheelMode) => (
          <DateTimePicker
            key={wheelMode}
            {...createPickerProps(wheelMode, value, onChange)}
            display="spinner"
            themeVariant={colorScheme}
            style={styles.wheel}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', maxWidth: '100%' },
});
