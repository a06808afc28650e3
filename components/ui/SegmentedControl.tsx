import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { OptionTile } from './OptionTile';

/** More segments than this fit a narrow window only if each is as wide as its label. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  /** Null while no value is chosen. */
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const hasEqualWidths = !isLargeText && values.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {values.map((value) => (
        <OptionTile
          key={value}
          role="radio"
          // VoiceOver does not read the label of a container, so each option repeats it as a hint.
          accessibilityHint={label}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          style={[
            styles.segment,
            hasEqualWidths && styles.equalSegment,
            isLargeText && styles.largeTextSegment,
          ]}
        >
          <AppText
            variant="control"
            color={value === selectedValue ? 'accent' : 'foregroundMuted'}
            align="center"
          >
            {getLabel(value)}
          </AppText>
        </OptionTile>
      ))}
    </View>
  );
}

const TRACK_PADDING = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.control + TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  equalSegment: { flexBasis: 0 },
  largeTextSegment: { minWidth: '34%' },
});
