import { useState } from 'react';
import { View } from 'react-native';

import { RatioBar } from '@/components/ui/RatioBar';

/** Returns the percentage of a key derivation and its `onProgress`, which is called thousands of times. */
export function useProgressPercent(): [number, (fraction: number) => void] {
  const [percent, setPercent] = useState(0);
  return [percent, (fraction) => setPercent(Math.round(100 * fraction))];
}

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <RatioBar count={percent} totalCount={100} color="accent" />
    </View>
  );
}
