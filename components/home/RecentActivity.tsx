import { WarningSignNotice } from '@/components/entry/WarningSignNotice';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { getDay } from '@/domain/diaryDay';
import { findWeekWarning } from '@/domain/warningSigns';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetWeekOverviewQuery } from '@/store/diaryApi';

import { CompletenessNudge } from './CompletenessNudge';
import { TodayCard } from './TodayCard';
import { WeekCard } from './WeekCard';
import { WelcomeCard } from './WelcomeCard';

export function RecentActivity() {
  const todayKey = useTodayKey();
  const query = useGetWeekOverviewQuery(todayKey, { skip: !useIsActiveTab() });
  if (!query.data || query.isError) {
    return <QueryPlaceholder query={query} />;
  }

  const { days, isDiaryEmpty } = query.data;
  const today = getDay(days, todayKey);
  const warning = findWeekWarning(days, todayKey);
  return (
    <>
      <WeekCard days={days} />
      {isDiaryEmpty && <WelcomeCard />}
      {warning && <WarningSignNotice {...warning} />}
      <TodayCard key={todayKey} day={today} />
      <CompletenessNudge />
    </>
  );
}
