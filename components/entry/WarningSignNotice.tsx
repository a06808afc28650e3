import { Notice } from '@/components/ui/Notice';
import { findDraftWarning, type DraftRecord, type Warning } from '@/domain/warningSigns';
import { useTodayKey } from '@/hooks/useDevice';
import { selectDataOnly } from '@/store/api';
import { useGetHomeOverviewQuery } from '@/store/diaryApi';

export function WarningSignNotice({ title, message }: Warning) {
  return <Notice icon="medkit-outline" tone="abnormal" title={title} message={message} />;
}

/** Shows the note in a form or a sheet while its unsaved record holds a warning sign. */
export function DraftWarningNotice(draft: DraftRecord) {
  const todayKey = useTodayKey();
  const { data: overview } = useGetHomeOverviewQuery(todayKey, {
    selectFromResult: selectDataOnly,
  });
  const warning = findDraftWarning(draft, overview?.days ?? [], todayKey);
  return warning && <WarningSignNotice {...warning} />;
}
