import { TextInput } from 'react-native';

import type { DateTimeFieldProps } from '@/services/types';

/** A test picks a time by changing the text of the input to a `LocalDateTime`. */
export function FakeDateTimeField({ label, value, onChange, renderTrigger }: DateTimeFieldProps) {
  return (
    <>
      {renderTrigger(jest.fn())}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  );
}
