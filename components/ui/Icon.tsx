import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A milk carton on Ionicons' 512-unit grid. Ionicons has only a pint glass, which reads as beer. */
const CARTON_PATH =
  'M176 112V48h160v64M176 112h160l56 96v256H120V208zM120 208h176l40-96M296 208v256';

export type IconName = keyof typeof Ionicons.glyphMap | 'carton-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useAppTheme();
  if (name === 'carton-outline') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
        <Path
          d={CARTON_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={32}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  // StartupGate loads the font. <Ionicons> would check that again for each icon, in two components.
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
