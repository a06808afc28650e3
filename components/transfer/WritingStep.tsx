import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ImportStatusCard } from './ImportStatusCard';

/** `progress` is the written fraction, from 0 to 1. */
export function WritingStep({ progress }: { progress: number }) {
  const { colors } = useAppTheme();
  const percent = Math.round(progress * 100);
  return (
    <ImportStatusCard
      icon="download-outline"
      title="Restoring"
      message="Keep Fennel open until this is done."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Restoring"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar
          animated={false}
          progress={progress}
          width={null}
          height={SPACING.sm}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.divider}
        />
      </View>
      <AppText aria-hidden variant="control" align="center" hasTabularNumerals>
        {percent}%
      </AppText>
    </ImportStatusCard>
  );
}
