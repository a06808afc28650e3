import { useState } from 'react';

import { DEFAULT_RANGE_DAY_COUNT, RangeSelector } from '@/components/insights/RangeSelector';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ReportForm } from '@/components/report/ReportForm';
import { EXPORT_ERROR_MESSAGES, useFileExport } from '@/components/transfer/useFileExport';
import { Button } from '@/components/ui/Button';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { REPORT_DAY_COUNTS, type ReportSwitches } from '@/domain/report/report';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { shareReport, useGetReportContentsQuery } from '@/store/reportApi';

const DEFAULT_SWITCHES: ReportSwitches = {
  includesNotes: true,
  includesPeriod: true,
  includesMedicines: true,
};

export default function ReportRoute() {
  const todayKey = useTodayKey();
  const dateFormatter = useDateFormatter();
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  const [switches, setSwitches] = useState(DEFAULT_SWITCHES);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const query = useGetReportContentsQuery({ todayKey, dayCount });
  const contents = query.isError ? undefined : query.data;
  const { isExporting, startExport } = useFileExport((outcome) =>
    setErrorMessage(EXPORT_ERROR_MESSAGES[outcome] ?? null),
  );

  function startSharing() {
    setErrorMessage(null);
    startExport(shareReport({ todayKey, dayCount }, switches, dateFormatter));
  }

  return (
    <StackScreen
      header={<StackHeader title="Report for your doctor" />}
      isSaving={isExporting}
      errorMessage={errorMessage}
      footer={
        contents?.isEmpty === false && (
          <Button
            icon={isExporting ? 'hourglass-outline' : 'share-outline'}
            label={isExporting ? 'Creating report…' : 'Create and share PDF'}
            aria-busy={isExporting}
            disabled={isExporting}
            onPress={startSharing}
          />
        )
      }
    >
      <RangeSelector
        dayCounts={REPORT_DAY_COUNTS}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
      {contents ? (
        <ReportForm contents={contents} switches={switches} onSwitchesChange={setSwitches} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
