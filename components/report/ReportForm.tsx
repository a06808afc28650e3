import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { RowContent } from '@/components/ui/RowContent';
import { formatRange, type ReportSwitches } from '@/domain/report/report';
import { formatCount } from '@/domain/text';
import { useDateFormatter } from '@/hooks/useDevice';
import type { ReportContents } from '@/usecases/reportReads';

interface ReportFormProps {
  contents: ReportContents;
  switches: ReportSwitches;
  onSwitchesChange: (switches: ReportSwitches) => void;
}

function formatPresence(count: number, noun: string): string {
  return count === 0 ? 'None in these days' : formatCount(count, noun);
}

function ContentsCard({ contents }: { contents: ReportContents }) {
  const { range, loggedDayCount, movementCount } = contents;
  const dateFormatter = useDateFormatter();
  return (
    <ListCard label={formatRange(range, dateFormatter)}>
      <RowContent
        icon="stats-chart-outline"
        title="One-page summary"
        description="How often, a chart of each day, week by week, and every symptom"
      />
      <RowContent
        icon="calendar-outline"
        title="Foods, changes and each day"
        description={
          loggedDayCount === 0
            ? `${formatCount(contents.dayRecordCount, 'day')} with symptoms or notes`
            : `${formatCount(loggedDayCount, 'logged day')}, ${formatCount(movementCount, 'movement')}`
        }
      />
    </ListCard>
  );
}

export function ReportForm({ contents, switches, onSwitchesChange }: ReportFormProps) {
  if (contents.isEmpty) {
    return (
      <MessageCard
        icon="document-text-outline"
        title={`Nothing logged in the last ${contents.dayCount} days`}
        message="Log a few days and Fennel will turn them into a PDF for your appointment."
      >
        <Button variant="text" label="Go to Home" onPress={() => router.dismissTo('/')} />
      </MessageCard>
    );
  }

  function getSwitchProps(name: keyof ReportSwitches) {
    return {
      isOn: switches[name],
      onChange: (isOn: boolean) => onSwitchesChange({ ...switches, [name]: isOn }),
    };
  }

  return (
    <>
      <ContentsCard contents={contents} />
      <ListCard>
        <SwitchRow
          icon="create-outline"
          title="Include notes"
          description={formatPresence(contents.noteCount, 'note')}
          {...getSwitchProps('includesNotes')}
        />
        <SwitchRow
          icon="water-outline"
          title="Include period"
          description={formatPresence(contents.periodDayCount, 'day')}
          {...getSwitchProps('includesPeriod')}
        />
        <SwitchRow
          icon="medkit-outline"
          title="Include medicines"
          description={`${formatPresence(contents.medicineDayCount, 'day')}. Off also hides the names of marked changes.`}
          {...getSwitchProps('includesMedicines')}
        />
      </ListCard>
      <AppText variant="caption" color="foregroundMuted" align="center">
        The PDF is made on this phone, and you choose where it goes. Anyone who has it can read it.
      </AppText>
    </>
  );
}
