import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import type { DayDegree } from '@/domain/dayDegree';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A seventh of a 320 pt window holds "! 8×" and a two-digit day up to these font scales. */
const MAX_SYMBOL_FONT_SCALE = 1.15;
export const MAX_DAY_NUMBER_FONT_SCALE = 1.6;
const MAX_DISPLAYED_COUNT = 99;

interface DegreeStyle {
  fill: ColorToken;
  text: ColorToken;
  symbol: string;
}

export const DEGREE_STYLES: Record<DayDegree, DegreeStyle> = {
  normal: { fill: 'normalTint', text: 'normal', symbol: '✓' },
  abnormalLow: { fill: 'abnormalTint', text: 'abnormal', symbol: '!' },
  abnormalMedium: { fill: 'abnormalMedium', text: 'onAbnormal', symbol: '!' },
  abnormalHigh: { fill: 'abnormalHigh', text: 'onAbnormal', symbol: '!' },
  noPoop: { fill: 'noPoopTint', text: 'noPoop', symbol: '–' },
  // The no-break space keeps the symbol's line, so the day number aligns with the other tiles.
  unlogged: { fill: 'surface', text: 'foregroundMuted', symbol: '\u00A0' },
};

/** The count appears from two movements. It replaces the check mark and follows the "!". */
function formatSymbol(degree: DayDegree, movementCount: number): string {
  const { symbol } = DEGREE_STYLES[degree];
  if (movementCount < 2) {
    return symbol;
  }
  const count =
    movementCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${movementCount}×`;
  return degree === 'normal' ? count : `${symbol}\u2009${count}`;
}

interface DayTileProps {
  degree: DayDegree;
  movementCount: number;
  /** Shown above the symbol. */
  dayOfMonth?: number;
  isToday?: boolean;
}

/** Decorative: the control around it takes its label from `formatDayDegree`. */
export function DayTile({ degree, movementCount, dayOfMonth, isToday }: DayTileProps) {
  const { colors } = useAppTheme();
  const { fill, text } = DEGREE_STYLES[degree];
  const hasDayNumber = dayOfMonth !== undefined;
  const hasLongCount = movementCount > 9;
  const isDashed = degree === 'unlogged' && !isToday;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: colors[fill] },
        isDashed && [styles.dashedBorder, { borderColor: colors.outline }],
        isToday && [styles.todayBorder, { borderColor: colors.foreground }],
      ]}
    >
      {hasDayNumber && (
        <AppText variant="control" color={text} maxFontSizeMultiplier={MAX_DAY_NUMBER_FONT_SCALE}>
          {dayOfMonth}
        </AppText>
      )}
      <AppText
        variant={hasDayNumber || hasLongCount ? 'iconLabel' : 'control'}
        color={text}
        maxFontSizeMultiplier={hasLongCount ? 1 : MAX_SYMBOL_FONT_SCALE}
        numberOfLines={1}
      >
        {formatSymbol(degree, movementCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
  },
  dashedBorder: { borderWidth: 1, borderStyle: 'dashed' },
  todayBorder: { borderWidth: 2 },
});
