import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, TRANSITION_DURATION_MS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { RowContent, type RowContentProps } from './RowContent';
import { Selectable } from './Selectable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<RowContentProps, 'icon' | 'title' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one switch, so the track is drawn instead of nesting a second control. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <Selectable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.description}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbPosition]}
          />
        </View>
      </RowContent>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
