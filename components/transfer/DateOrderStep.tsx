import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { AmbiguousDate } from '@/domain/transfer/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { setImportDateOrder } from '@/store/transfer/importThunks';

import { ImportStatusCard } from './ImportStatusCard';

const DATE_ORDER_OPTIONS = [
  { dateOrder: 'dayFirst', label: 'Day first' },
  { dateOrder: 'monthFirst', label: 'Month first' },
] as const;

export function DateOrderStep({ example }: { example: AmbiguousDate }) {
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  return (
    <>
      <ImportStatusCard
        icon="help-outline"
        title={`Which date is ${example.text}?`}
        message="The dates in this file can be read two ways. Your answer applies to all of them."
      />
      <ListCard>
        {DATE_ORDER_OPTIONS.map(({ dateOrder, label }) => (
          <ListRow
            key={dateOrder}
            icon="calendar-outline"
            title={formatDate(example[dateOrder], 'shortWithYear')}
            value={label}
            onPress={() => dispatch(setImportDateOrder(dateOrder))}
          />
        ))}
      </ListCard>
    </>
  );
}
