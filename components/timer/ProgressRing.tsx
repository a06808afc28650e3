import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

const DIAMETER = 272;
const STROKE_WIDTH = 14;
const CENTER = DIAMETER / 2;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorToken;
  children: ReactNode;
}

export function ProgressRing({ progress, color, children }: ProgressRingProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    padding: SPACING.xxl,
  },
});
