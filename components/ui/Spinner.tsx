import { ActivityIndicator, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

/** The native ActivityIndicator ignores `aria-label`, so a wrapping view carries it. */
export function Spinner({ label, size }: { label: string; size?: 'large' }) {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden size={size} color={colors.accent} />
    </View>
  );
}
