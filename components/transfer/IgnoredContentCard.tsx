import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { formatCount } from '@/domain/text';
import type { IgnoredContent } from '@/domain/transfer/types';

const MAX_LISTED_NAME_COUNT = 20;

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0
    ? `${listedNames} and ${formatCount(omittedCount, 'other')}`
    : listedNames;
}

export function IgnoredContentCard({ ignored }: { ignored: IgnoredContent }) {
  const { ignoredColumns, ignoredTags, ignoredRowCount } = ignored;
  if (ignoredColumns.length + ignoredTags.length + ignoredRowCount === 0) {
    return null;
  }
  return (
    <ListCard label="Left out">
      {ignoredColumns.length > 0 && (
        <RowContent
          icon="grid-outline"
          title={`${formatCount(ignoredColumns.length, 'column')} Fennel doesn’t use`}
          description={formatNames(ignoredColumns)}
        />
      )}
      {ignoredTags.length > 0 && (
        <RowContent
          icon="restaurant-outline"
          title={`${formatCount(ignoredTags.length, 'food')} Fennel doesn’t track`}
          description={formatNames(ignoredTags)}
        />
      )}
      {ignoredRowCount > 0 && (
        <RowContent
          icon="list-outline"
          title={`${formatCount(ignoredRowCount, 'row')} with nothing to import`}
        />
      )}
    </ListCard>
  );
}
