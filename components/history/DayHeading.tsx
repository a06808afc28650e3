import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import type { DayKey } from '@/domain/days';
import { useDateFormatter } from '@/hooks/useDevice';

export function openDay(dayKey: DayKey) {
  router.navigate({ pathname: '/day/[dayKey]', params: { dayKey } });
}

interface DayHeadingProps {
  dayKey: DayKey;
  /** The line below the date. */
  summary?: string;
  isAbnormal?: boolean;
}

/** The date above a day's card. It opens the Day screen. */
export function DayHeading({ dayKey, summary, isAbnormal }: DayHeadingProps) {
  const date = useDateFormatter().formatRelativeDate(dayKey, 'full');
  return (
    <Touchable
      aria-label={summary === undefined ? date : `${date}, ${summary}`}
      accessibilityHint="Opens the day"
      onPress={() => openDay(dayKey)}
      style={styles.heading}
    >
      <View style={styles.textColumn}>
        <AppText role="heading" variant="bodyStrong">
          {date}
        </AppText>
        {summary !== undefined && (
          <AppText
            variant={isAbnormal ? 'captionStrong' : 'caption'}
            color={isAbnormal ? 'abnormal' : 'foregroundMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bodyStrong}
          >
            {summary}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="foregroundMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  textColumn: { flex: 1 },
});
