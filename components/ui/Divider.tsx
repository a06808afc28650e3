import { memo } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

export const Divider = memo(function Divider() {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
});
