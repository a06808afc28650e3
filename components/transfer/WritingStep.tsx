import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RatioBar } from '@/components/ui/RatioBar';

import { ImportStatusCard } from './ImportStatusCard';

/** `progress` is the written fraction, from 0 to 1. */
export function WritingStep({ progress }: { progress: number }) {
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
        <RatioBar count={percent} totalCount={100} color="accent" />
      </View>
      <AppText aria-hidden variant="control" align="center" hasTabularNumerals>
        {percent}%
      </AppText>
    </ImportStatusCard>
  );
}
