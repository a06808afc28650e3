import { useAppSelector } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import type { DateTimeFieldProps } from '@/services/types';

import { ListRow } from './ListRow';

interface DateTimeRowProps extends Pick<
  DateTimeFieldProps,
  'mode' | 'label' | 'value' | 'onChange'
> {
  formattedValue: string;
}

/** A list row that opens the platform's date or time picker. */
export function DateTimeRow({ formattedValue, ...fieldProps }: DateTimeRowProps) {
  const { DateTimeField } = useServices();
  const { colorScheme } = useAppTheme();
  const locale = useAppSelector((state) => state.device.locale);
  const icon = fieldProps.mode === 'date' ? 'calendar-outline' : 'time-outline';
  return (
    <DateTimeField
      {...fieldProps}
      locale={locale}
      colorScheme={colorScheme}
      renderTrigger={(onPress) => (
        <ListRow icon={icon} title={fieldProps.label} value={formattedValue} onPress={onPress} />
      )}
    />
  );
}
