import Svg, { Circle, Polyline } from 'react-native-svg';

import { SELECTED_BORDER_WIDTH } from '@/constants/layout';
import { DOT_INDICES, type Pattern } from '@/domain/pattern';
import { useAppTheme } from '@/hooks/useAppTheme';

import { DOT_RADIUS, getDotCenter, GRID_WIDTH, type Point } from './gridGeometry';

const DOT_STYLES = {
  idle: { fill: 'surface', stroke: 'divider', center: 'foregroundMuted', centerRadius: 7 },
  disabled: { fill: 'surfaceInset', stroke: 'surfaceInset', center: 'outline', centerRadius: 4 },
  error: {
    fill: 'destructiveTint',
    stroke: 'destructiveTint',
    center: 'destructive',
    centerRadius: 7,
  },
  selected: { fill: 'accentTint', stroke: 'accent', center: 'accent', centerRadius: 10 },
} as const;

export type GridState = 'idle' | 'disabled' | 'error';

function PatternDot({ dotIndex, state }: { dotIndex: number; state: keyof typeof DOT_STYLES }) {
  const { colors } = useAppTheme();
  const { x, y } = getDotCenter(dotIndex);
  const { fill, stroke, center, centerRadius } = DOT_STYLES[state];
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={DOT_RADIUS}
        fill={colors[fill]}
        stroke={colors[stroke]}
        strokeWidth={SELECTED_BORDER_WIDTH}
      />
      <Circle cx={x} cy={y} r={centerRadius} fill={colors[center]} />
    </>
  );
}

interface PatternDrawingProps {
  pattern: Pattern;
  /** Applies until the first dot is selected. */
  state: GridState;
  /** The position of the finger, where the line ends during a drag. */
  pointer?: Point | null;
}

export function PatternDrawing({ pattern, state, pointer }: PatternDrawingProps) {
  const { colors } = useAppTheme();
  const points = [...pattern.map(getDotCenter), ...(pointer ? [pointer] : [])];
  const unselectedState = pattern.length === 0 ? state : 'idle';
  return (
    <Svg aria-hidden width={GRID_WIDTH} height={GRID_WIDTH}>
      {points.length > 1 && (
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {DOT_INDICES.map((dotIndex) => (
        <PatternDot
          key={dotIndex}
          dotIndex={dotIndex}
          state={pattern.includes(dotIndex) ? 'selected' : unselectedState}
        />
      ))}
    </Svg>
  );
}
