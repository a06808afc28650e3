import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarRow } from '@/components/ui/BarRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChoiceChip';
import type { IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { DAY_FACTOR_LABELS, type DayFactor, type DayRecord } from '@/domain/dayRecord';
import { SEVERITIES } from '@/domain/entry';
import { SEVERITY_LABELS } from '@/domain/entryLabels';
import { DAY_SYMPTOM_IDS, SYMPTOM_LABELS } from '@/domain/symptoms';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openDaySheet } from '@/store/draftSlice';

import { DAY_RECORD_TITLE, useMedicineNames } from './DayRecordRow';

const FACTOR_ICONS: Record<DayFactor, IconName> = {
  period: 'water-outline',
  stress: 'flash-outline',
  'poor-sleep': 'moon-outline',
  bleeding: 'bandage-outline',
};

const MAX_SEVERITY = Math.max(...SEVERITIES);

/** Shows a whole day record on the Day screen. */
export function DayRecordCard({ dayRecord }: { dayRecord: DayRecord }) {
  const { dayKey, factors, note } = dayRecord;
  const dispatch = useAppDispatch();
  const medicineNames = useMedicineNames(dayRecord);
  const bars = DAY_SYMPTOM_IDS.flatMap((id) => {
    const severity = dayRecord[id];
    return severity === null ? [] : [{ label: SYMPTOM_LABELS[id], severity }];
  });

  return (
    <Card
      label={DAY_RECORD_TITLE}
      action={
        <Button
          variant="text"
          label="Edit"
          aria-label="Edit symptoms and note"
          onPress={() => dispatch(openDaySheet(dayKey))}
          style={styles.editButton}
        />
      }
    >
      {bars.length > 0 && (
        <View style={{ gap: SPACING.sm }}>
          {bars.map(({ label, severity }) => (
            <BarRow
              key={label}
              label={label}
              value={SEVERITY_LABELS[severity]}
              count={severity}
              totalCount={MAX_SEVERITY}
              color="abnormalMark"
            />
          ))}
        </View>
      )}
      {factors.length + medicineNames.length > 0 && (
        <ChipGroup>
          {factors.map((factor) => (
            <Chip key={factor} icon={FACTOR_ICONS[factor]} label={DAY_FACTOR_LABELS[factor]} />
          ))}
          {medicineNames.map((name) => (
            <Chip key={name} icon="medkit-outline" label={name} />
          ))}
        </ChipGroup>
      )}
      {note !== '' && <AppText>{note}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The label is narrower than the touch target, and aligns with the "Edit" of the foods card.
  editButton: { justifyContent: 'flex-end' },
});
