import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { DateTimeFieldProps } from '../types';
import { createPickerValueProps, parsePickedDate } from './pickerValue';

/** Expands an inline spinner. A popover would stay above the lock screen. */
export function IosDateTimeField({
  mode,
  value,
  onChange,
  colorScheme,
  renderTrigger,
}: DateTimeFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      {renderTrigger(togglePicker)}
      {isExpanded && (
        <DateTimePicker
          {...createPickerValueProps(value)}
          mode={mode}
          display="spinner"
          themeVariant={colorScheme}
          onValueChange={(_event, date) => onChange(parsePickedDate(date))}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
