import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { createTrailingRange } from '@/domain/days';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetReportContentsQuery } from '@/store/reportApi';

import { EmptyRangeCard } from './EmptyRangeCard';
import { ReportContentsCard } from './ReportContentsCard';
import { ShareReportButton } from './ShareReportButton';

export function ReportForm({ dayCount }: { dayCount: number }) {
  const todayKey = useTodayKey();
  const query = useGetReportContentsQuery({ todayKey, dayCount });
  const [includesNotes, setIncludesNotes] = useState(true);

  if (!query.data || query.isError) {
    return <QueryPlaceholder query={query} />;
  }
  if (query.data.loggedDayCount === 0) {
    return <EmptyRangeCard dayCount={query.data.dayCount} />;
  }
  return (
    <>
      <ReportContentsCard contents={query.data} includesNotes={includesNotes} />
      <ListCard>
        <SwitchRow
          icon="create-outline"
          title="Include notes"
          description="What you wrote on each entry"
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListCard>
      <ShareReportButton
        range={createTrailingRange(todayKey, dayCount)}
        includesNotes={includesNotes}
      />
      <AppText variant="caption" color="foregroundMuted" align="center">
        The PDF is made on this phone, and you choose where it goes. Anyone who has it can read it.
      </AppText>
    </>
  );
}
