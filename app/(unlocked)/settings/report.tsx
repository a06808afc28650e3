import { useState } from 'react';

import { DEFAULT_RANGE_DAY_COUNT, RangeSelector } from '@/components/insights/RangeSelector';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ReportForm } from '@/components/report/ReportForm';
import { REPORT_DAY_COUNTS } from '@/domain/report/createReportFile';

export default function ReportRoute() {
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  return (
    <StackScreen header={<StackHeader title="Report for your doctor" />}>
      <RangeSelector
        dayCounts={REPORT_DAY_COUNTS}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
      <ReportForm dayCount={dayCount} />
    </StackScreen>
  );
}
