import { Bar } from 'react-native-progress';

import type { ColorToken } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';

const BAR_HEIGHT = 8;

export interface RatioBarProps {
  count: number;
  /** Greater than 0. */
  totalCount: number;
  color: ColorToken;
}

export function RatioBar({ count, totalCount, color }: RatioBarProps) {
  const { colors, isHighContrast } = useAppTheme();
  return (
    <Bar
      progress={count / totalCount}
      animated={false}
      width={null}
      height={BAR_HEIGHT}
      borderRadius={BAR_HEIGHT}
      borderWidth={isHighContrast ? 1 : 0}
      color={colors[color]}
      unfilledColor={isHighContrast ? colors.surface : colors.divider}
    />
  );
}
