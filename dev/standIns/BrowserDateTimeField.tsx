import type { DateTimeFieldProps } from '@/services/types';
import type { ChangeEvent } from 'react';

/** `start` and `end` delimit the part of a `LocalDateTime` that the input type edits. */
const INPUTS_BY_MODE = {
  datetime: { type: 'datetime-local', start: 0, end: 16 },
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
};

/** Covers the trigger with a transparent input, which opens the browser's picker. */
export function BrowserDateTimeField({
  mode,
  label,
  value,
  onChange,
  renderTrigger,
}: DateTimeFieldProps) {
  const { type, start, end } = INPUTS_BY_MODE[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.value.length === end - start) {
      onChange(value.slice(0, start) + target.value + '0000-00-00T00:00:00'.slice(end));
    }
  }

  return (
    <div style={{ position: 'relative' }}>
      <div inert style={{ display: 'grid' }}>
        {renderTrigger(() => undefined)}
      </div>
      <input
        type={type}
        aria-label={label}
        value={value.slice(start, end)}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          boxSizing: 'border-box',
          width: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}
