import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
