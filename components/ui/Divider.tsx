import { View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

export function Divider() {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
