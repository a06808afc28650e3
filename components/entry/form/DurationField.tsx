import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RowContent } from '@/components/ui/RowContent';
import {
  decrementDuration,
  formatDuration,
  incrementDuration,
  MAX_DURATION_SEC,
} from '@/domain/duration';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';

interface DurationFieldProps {
  value: number | null;
  onChange: (durationSec: number | null) => void;
}

function formatOptionalDuration(durationSec: number | null): string {
  return durationSec === null ? 'Not set' : formatDuration(durationSec);
}

export function DurationField({ value, onChange }: DurationFieldProps) {
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();

  function changeDuration(durationSec: number | null) {
    accessibility.announceMessage(formatOptionalDuration(durationSec));
    onChange(durationSec);
  }

  const stepper = (
    <View style={styles.stepper}>
      {value !== null && (
        <>
          <IconButton
            icon="close"
            label="Clear duration"
            color="foregroundMuted"
            onPress={() => changeDuration(null)}
          />
          <IconButton
            icon="remove-circle-outline"
            label="Shorter duration"
            color="accent"
            onPress={() => changeDuration(decrementDuration(value))}
          />
        </>
      )}
      <IconButton
        icon="add-circle-outline"
        label="Longer duration"
        color="accent"
        disabled={value !== null && value >= MAX_DURATION_SEC}
        onPress={() => changeDuration(incrementDuration(value))}
      />
    </View>
  );

  return (
    <>
      <RowContent icon="timer-outline" title="Duration" description={formatOptionalDuration(value)}>
        {!isLargeText && stepper}
      </RowContent>
      {isLargeText && stepper}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', justifyContent: 'flex-end' },
});
