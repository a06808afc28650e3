import Svg, { Path } from 'react-native-svg';

import type { BristolType } from '@/domain/entry';
import { useAppTheme } from '@/hooks/useAppTheme';

const VIEW_BOX_WIDTH = 48;
const VIEW_BOX_HEIGHT = 32;

/** Each pictogram is a list of filled subpaths. */
const SUBPATHS: Record<BristolType, string[]> = {
  1: [
    'M7 12a4 4 0 1 1 8 0a4 4 0 1 1-8 0',
    'M20 8.5a3.5 3.5 0 1 1 7 0a3.5 3.5 0 1 1-7 0',
    'M32.5 13a4.2 4.2 0 1 1 8.4 0a4.2 4.2 0 1 1-8.4 0',
    'M13.5 23a3.7 3.7 0 1 1 7.4 0a3.7 3.7 0 1 1-7.4 0',
    'M25.5 22.5a3.9 3.9 0 1 1 7.8 0a3.9 3.9 0 1 1-7.8 0',
  ],
  2: [
    'M3.5 18a6 6 0 1 1 12 0a6 6 0 1 1-12 0',
    'M10.5 13.5a6 6 0 1 1 12 0a6 6 0 1 1-12 0',
    'M17.5 18.5a6.5 6.5 0 1 1 13 0a6.5 6.5 0 1 1-13 0',
    'M25.5 13.5a6 6 0 1 1 12 0a6 6 0 1 1-12 0',
    'M32.5 17.5a6 6 0 1 1 12 0a6 6 0 1 1-12 0',
  ],
  3: [
    'M11 9h3l1.5 4l-1 4l3.5-4l-1.2-4h12.7l1.2 3.5l-1 4l3.5-4l-1-3.5h4.8a7 7 0 0 1 0 14' +
      'h-11.7l-1-3.5l1.2-4l-3.7 4l.8 3.5h-11.6a7 7 0 0 1 0-14z',
  ],
  4: [
    'M5 17.5c5-8.5 12-10 19-6c5 2.8 7.5 2.5 11-2.5a5 5 0 0 1 8.2 5.7' +
      'c-5.5 8.5-12.5 10-19.7 6c-5-2.8-7-2.7-10 2a5 5 0 0 1-8.5-5.2z',
  ],
  5: [
    'M5.5 13a8 5.2-15 1 1 15.4-4a8 5.2-15 1 1-15.4 4',
    'M27 10.5a8 5.2 12 1 1 15.6 3.3a8 5.2 12 1 1-15.6-3.3',
    'M15 23.5a8 5 0 1 1 16 0a8 5 0 1 1-16 0',
  ],
  6: [
    'M12 12.5a4.5 4.5 0 0 1 7.5-3.5a5 5 0 0 1 8.5.5a4.5 4.5 0 0 1 7 3.5a4.2 4.2 0 0 1 1 8.2' +
      'a4.5 4.5 0 0 1-7 3a5 5 0 0 1-8 .3a4.5 4.5 0 0 1-7.5-2.3a5 5 0 0 1-1.5-9.7z',
    'M4 9.5a1.8 1.8 0 1 1 3.6 0a1.8 1.8 0 1 1-3.6 0',
    'M40 25a2 2 0 1 1 4 0a2 2 0 1 1-4 0',
  ],
  7: [
    'M5 24.5c0-3 6-3.5 10-4c4-.5 6-2 11-1.5c4 .4 6 1.7 10 2c4 .3 7 1.3 7 3.5c0 3.5-10 4.5-19 4.5s-19-1-19-4.5z',
    'M19 2c2 3.5 4 6 4 8.5a4 4 0 0 1-8 0c0-2.5 2-5 4-8.5z',
    'M31 7c1.4 2.5 2.8 4.2 2.8 6a2.8 2.8 0 0 1-5.6 0c0-1.8 1.4-3.5 2.8-6z',
  ],
};

export function BristolPictogram({ bristol, width }: { bristol: BristolType; width: number }) {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Path d={SUBPATHS[bristol].join('')} fill={colors.stool} />
    </Svg>
  );
}
