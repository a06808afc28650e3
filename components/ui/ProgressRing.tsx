import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The stroke's width as a fraction of the diameter, and its lower limit in points. */
const STROKE_RATIO = 0.05;
const MIN_STROKE_WIDTH = 10;

interface ProgressRingProps {
  /** The diameter in points. */
  size: number;
  /** From 0 to 1. */
  progress: number;
  color: ColorToken;
  children: ReactNode;
}

export function ProgressRing({ size, progress, color, children }: ProgressRingProps) {
  const { colors } = useAppTheme();
  const strokeWidth = Math.max(size * STROKE_RATIO, MIN_STROKE_WIDTH);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <View style={[styles.ring, { width: size, height: size, padding: 2 * strokeWidth }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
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
  },
});
