import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FOOD_ICONS } from '@/components/diet/foodIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_GAP, RADII, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/textStyles';
import { FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import type { FoodComparison } from '@/domain/insights/foodComparison';
import { formatDayGroup, formatDifference, formatFoodRow } from '@/domain/insights/foodLabels';
import { formatAbnormalRate, type DayGroup } from '@/domain/insights/rates';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText, useScaledWidth } from '@/hooks/useIsLargeText';

/** In points, at a font scale of 1. */
const COLUMN_WIDTHS = { dayCount: 32, rate: 40, difference: 66 };
/** In a narrower window, divided by the font scale, the numbers move below the name. */
const MIN_SINGLE_LINE_WIDTH = 360;
/** The icon fits beside the longest name from this window width, divided by the font scale. */
const MIN_ICON_WIDTH = 388;

/** Returns the styles that align the cells of the header and of each row. */
function useColumnStyles() {
  const { fontScale } = useWindowDimensions();
  const scaledWidth = useScaledWidth();
  const isStacked = scaledWidth < MIN_SINGLE_LINE_WIDTH;
  const createCell = (width: number) => ({
    flexBasis: width * fontScale,
    flexGrow: isStacked ? width : 0,
  });
  return {
    hasIcon: scaledWidth >= MIN_ICON_WIDTH,
    name: isStacked ? styles.stackedName : styles.name,
    dayCount: createCell(COLUMN_WIDTHS.dayCount),
    rate: createCell(COLUMN_WIDTHS.rate),
    group: createCell(COLUMN_WIDTHS.dayCount + COLUMN_WIDTHS.rate),
    difference: createCell(COLUMN_WIDTHS.difference),
  };
}

type ColumnStyles = ReturnType<typeof useColumnStyles>;

interface FoodRowProps {
  row: FoodComparison;
  isHighlighted: boolean;
  onSelect: (tagId: FoodTagId) => void;
}

function formatRowLabel({ row, isHighlighted }: FoodRowProps): string {
  return isHighlighted ? `${formatFoodRow(row)}. Stands out` : formatFoodRow(row);
}

function DifferenceBadge({ row: { difference }, isHighlighted }: FoodRowProps) {
  const { colors } = useAppTheme();
  if (difference === null) {
    return (
      <AppText variant="iconLabel" color="foregroundMuted" align="center" style={styles.noData}>
        {formatDifference(difference)}
      </AppText>
    );
  }
  const backgroundColor = isHighlighted ? colors.abnormalTint : colors.surfaceInset;
  return (
    <AppText
      variant="control"
      color={isHighlighted ? 'abnormal' : 'foreground'}
      align="center"
      hasTabularNumerals
      style={[styles.badge, { backgroundColor }]}
    >
      {formatDifference(difference)}
    </AppText>
  );
}

/** Hidden from screen readers, because the label of each row names its columns. */
function TableHeader({ columns }: { columns: ColumnStyles }) {
  const labelProps = { variant: 'caption', color: 'foregroundMuted', align: 'center' } as const;
  const groupLabels = (
    <>
      <AppText {...labelProps} style={columns.dayCount}>
        Days
      </AppText>
      <AppText {...labelProps} style={columns.rate}>
        Rate
      </AppText>
    </>
  );
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.cells}>
        <AppText variant="captionStrong" align="center" style={columns.group}>
          With
        </AppText>
        <AppText variant="captionStrong" align="center" style={columns.group}>
          Without
        </AppText>
        <View style={columns.difference} />
      </View>
      <View style={styles.cells}>
        {groupLabels}
        {groupLabels}
        <AppText {...labelProps} style={columns.difference}>
          Difference
        </AppText>
      </View>
    </View>
  );
}

function TableRow({ columns, ...rowProps }: FoodRowProps & { columns: ColumnStyles }) {
  const { row, onSelect } = rowProps;
  const { colors } = useAppTheme();
  const color = row.difference === null ? 'foregroundMuted' : 'foreground';

  function renderGroup(group: DayGroup) {
    const cellProps = { align: 'center', hasTabularNumerals: true } as const;
    return (
      <>
        <AppText {...cellProps} variant="caption" color="foregroundMuted" style={columns.dayCount}>
          {group.dayCount}
        </AppText>
        <AppText {...cellProps} variant="captionStrong" color={color} style={columns.rate}>
          {formatAbnormalRate(group)}
        </AppText>
      </>
    );
  }

  return (
    <Touchable
      aria-label={formatRowLabel(rowProps)}
      onPress={() => onSelect(row.tagId)}
      style={[styles.cells, styles.row, { borderColor: colors.divider }]}
    >
      {columns.hasIcon && <Icon name={FOOD_ICONS[row.tagId]} size={18} color="foregroundMuted" />}
      <AppText
        variant="control"
        color={color}
        style={[columns.name, columns.hasIcon && styles.nameBesideIcon]}
      >
        {FOOD_TAG_LABELS[row.tagId]}
      </AppText>
      {renderGroup(row.withTag)}
      {renderGroup(row.withoutTag)}
      <View style={[columns.difference, styles.differenceCell]}>
        <DifferenceBadge {...rowProps} />
      </View>
    </Touchable>
  );
}

function FoodCard(rowProps: FoodRowProps) {
  const { row, onSelect } = rowProps;
  const color = row.difference === null ? 'foregroundMuted' : 'foreground';
  return (
    <Touchable aria-label={formatRowLabel(rowProps)} onPress={() => onSelect(row.tagId)}>
      <Card>
        <View style={styles.cardTitle}>
          <AppText variant="bodyStrong" color={color}>
            {FOOD_TAG_LABELS[row.tagId]}
          </AppText>
          <DifferenceBadge {...rowProps} />
        </View>
        <AppText variant="detail" color={color}>
          With: {formatDayGroup(row.withTag)}
        </AppText>
        <AppText variant="detail" color={color}>
          Without: {formatDayGroup(row.withoutTag)}
        </AppText>
      </Card>
    </Touchable>
  );
}

interface FoodRowsProps {
  rows: FoodComparison[];
  isHighlighted: (row: FoodComparison) => boolean;
  onSelect: (tagId: FoodTagId) => void;
}

/** The rows of the table, or one card for each food at large text sizes. */
export function FoodRows({ rows, isHighlighted, onSelect }: FoodRowsProps) {
  const columns = useColumnStyles();
  const isLargeText = useIsLargeText();
  const RowLayout = isLargeText ? FoodCard : TableRow;
  return (
    <View style={isLargeText && styles.cardList}>
      {!isLargeText && <TableHeader columns={columns} />}
      {rows.map((row) => (
        <RowLayout
          key={row.tagId}
          row={row}
          columns={columns}
          isHighlighted={isHighlighted(row)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const BADGE_WIDTH = 46;

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  cells: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  row: { flexWrap: 'wrap', alignContent: 'center', paddingVertical: SPACING.xs, borderTopWidth: 1 },
  name: { flex: 1 },
  nameBesideIcon: { paddingStart: SPACING.xs },
  stackedName: { width: '100%' },
  differenceCell: { alignItems: 'center' },
  noData: { fontFamily: FONT_FAMILIES.regular },
  badge: {
    minWidth: BADGE_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
  cardList: { gap: CARD_GAP },
  cardTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
