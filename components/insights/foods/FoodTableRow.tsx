import { StyleSheet, View } from 'react-native';

import { FOOD_ICONS } from '@/components/diet/foodIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { FOOD_TAG_LABELS } from '@/domain/diet';
import type { FoodComparison } from '@/domain/insights/foodComparison';
import { formatAbnormalRate, type DayGroup } from '@/domain/insights/rates';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScaledWidth } from '@/hooks/useIsLargeText';

import { DifferenceBadge } from './DifferenceBadge';
import { FoodTableColumns, GroupColumns } from './FoodTableColumns';

/** The icon fits beside the longest name from this window width, divided by the font scale. */
const MIN_SCALED_WIDTH_FOR_ICON = 388;

export interface FoodRowProps {
  row: FoodComparison;
  isHighlighted: boolean;
}

function GroupCells({ group, color }: { group: DayGroup; color: ColorToken }) {
  return (
    <GroupColumns
      dayCount={
        <AppText variant="caption" color="foregroundMuted" hasTabularNumerals>
          {group.dayCount}
        </AppText>
      }
      rate={
        <AppText variant="captionStrong" color={color} hasTabularNumerals>
          {formatAbnormalRate(group)}
        </AppText>
      }
    />
  );
}

export function FoodTableRow({ row, isHighlighted }: FoodRowProps) {
  const { colors } = useAppTheme();
  const hasIcon = useScaledWidth() >= MIN_SCALED_WIDTH_FOR_ICON;
  const color = row.difference === null ? 'foregroundMuted' : 'foreground';
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <FoodTableColumns
        name={
          <View style={styles.name}>
            {hasIcon && <Icon name={FOOD_ICONS[row.tagId]} size={18} color="foregroundMuted" />}
            <AppText variant="control" color={color}>
              {FOOD_TAG_LABELS[row.tagId]}
            </AppText>
          </View>
        }
        withTag={<GroupCells group={row.withTag} color={color} />}
        withoutTag={<GroupCells group={row.withoutTag} color={color} />}
        difference={<DifferenceBadge difference={row.difference} isHighlighted={isHighlighted} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
