import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { MissingRecordCard, StackScreen } from '@/components/navigation/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { ChangeMarker } from '@/domain/changeMarker';
import type { DayKey } from '@/domain/days';
import { DISCLAIMER } from '@/domain/insights/foodLabels';
import {
  COMPARISON_CAVEAT,
  formatMissingDays,
  hasEnoughDays,
  MIN_SIDE_LOGGED_DAY_COUNT,
  SIDE_LABELS,
  SIDE_NAMES,
  type ComparisonSide,
  type MarkerComparison,
} from '@/domain/insights/markerComparison';
import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useWriteAction } from '@/hooks/useExclusiveAction';
import { useCloseScreen } from '@/hooks/useScreen';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { setSheetDraft } from '@/store/draftSlice';
import { useGetMarkerComparisonQuery } from '@/store/insightsApi';
import { openToast } from '@/store/toastSlice';

import { ComparisonCards } from './ComparisonCards';
import { SideBars } from './SideBars';

function MarkerSummaryCard({ comparison }: { comparison: MarkerComparison }) {
  const dispatch = useAppDispatch();
  const { formatRelativeDate } = useDateFormatter();
  const { marker } = comparison;
  const markerSheet = { savedMarker: marker, dayKey: marker.dayKey, label: marker.label };

  function formatSide({ range, loggedDays }: ComparisonSide): string {
    const dates = new Set(
      [range.firstDayKey, range.lastDayKey].map((dayKey) => formatRelativeDate(dayKey, 'short')),
    );
    return `${[...dates].join(' – ')} · ${formatCount(loggedDays.dayCount, 'logged day')}`;
  }

  return (
    <Card
      label={formatRelativeDate(marker.dayKey, 'short')}
      action={
        <Button
          variant="text"
          label="Edit"
          onPress={() => dispatch(setSheetDraft({ markerSheet }))}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {marker.label}
      </AppText>
      {SIDE_NAMES.map((sideName) => (
        <View key={sideName} accessible>
          <AppText variant="control">{SIDE_LABELS[sideName]}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {formatSide(comparison[sideName])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function getMissingDaysAdvice({ before, after }: MarkerComparison, todayKey: DayKey): string {
  if (before.isTooShort || after.isTooShort) {
    return 'Another change is less than a week away, and the comparison stops there. You could join the two into one.';
  }
  return before.missingDayCount === 0 && after.range.lastDayKey >= todayKey
    ? 'Keep logging and the figures will show up here.'
    : 'If you remember any of those days, you can add them in History.';
}

function MissingDaysCard({ comparison }: { comparison: MarkerComparison }) {
  const todayKey = useTodayKey();
  return (
    <MessageCard
      icon="hourglass-outline"
      title={formatMissingDays(comparison)}
      message={getMissingDaysAdvice(comparison, todayKey)}
    >
      <SideBars
        maxValue={MIN_SIDE_LOGGED_DAY_COUNT}
        getValue={(sideName) => MIN_SIDE_LOGGED_DAY_COUNT - comparison[sideName].missingDayCount}
        formatValue={(dayCount) => `${dayCount} of ${MIN_SIDE_LOGGED_DAY_COUNT}`}
      />
    </MessageCard>
  );
}

function MarkerContent({ comparison }: { comparison: MarkerComparison }) {
  return (
    <>
      <MarkerSummaryCard comparison={comparison} />
      {hasEnoughDays(comparison) ? (
        <>
          <ComparisonCards comparison={comparison} />
          <Card label="Keep in mind">
            <AppText variant="detail">{COMPARISON_CAVEAT}</AppText>
            <AppText variant="caption" color="foregroundMuted">
              {DISCLAIMER}
            </AppText>
          </Card>
        </>
      ) : (
        <MissingDaysCard comparison={comparison} />
      )}
    </>
  );
}

export function MarkerScreen({ markerId }: { markerId: string }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const todayKey = useTodayKey();
  const [writeRecords, { isSuccess: isDeleted }] = useWriteRecordsMutation();
  // A skipped query keeps its last data, so a deleted marker stays visible while the screen closes.
  const query = useGetMarkerComparisonQuery(isDeleted ? skipToken : { markerId, todayKey });
  const comparison = query.isError ? undefined : query.data;

  const deleteMarker = useWriteAction(async (marker: ChangeMarker) => {
    const undoableChange = await writeRecords({ deleted: { changeMarkers: [marker] } }).unwrap();
    dispatch(openToast({ kind: 'success', message: 'Change deleted', undoableChange }));
    closeScreen();
  });

  return (
    <StackScreen header={<StackHeader title="Before and after" />}>
      {comparison === undefined && <QueryPlaceholder query={query} />}
      {comparison === null && (
        <MissingRecordCard message="This change is no longer in your diary." />
      )}
      {comparison && (
        <>
          <MarkerContent comparison={comparison} />
          <Button
            variant="destructiveText"
            label="Delete change"
            disabled={isDeleted}
            onPress={() => deleteMarker(comparison.marker)}
          />
        </>
      )}
    </StackScreen>
  );
}
