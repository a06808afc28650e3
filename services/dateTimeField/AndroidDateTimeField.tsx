import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';

import type { LocalDateTime } from '@/domain/timestamps';

import type { DateTimeFieldProps } from '../types';
import { createPickerValueProps, parsePickedDate } from './pickerValue';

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

  function openDialog(
    dialogMode: 'date' | 'time',
    initialValue: LocalDateTime,
    onPick: (pickedValue: LocalDateTime) => void,
  ) {
    DateTimePickerAndroid.open({
      ...createPickerValueProps(initialValue),
      mode: dialogMode,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, date) => onPick(parsePickedDate(date)),
    });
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
