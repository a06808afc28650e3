import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Button } from './Button';
import { MessageCard } from './MessageCard';

/** Most reads finish sooner, so the spinner does not flash. */
const SPINNER_DELAY_MS = 300;

function DelayedSpinner() {
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.spinner}>
      {isVisible && (
        // The native ActivityIndicator ignores `aria-label`, so a wrapping view carries it.
        <View accessible role="progressbar" aria-label="Loading">
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      )}
    </View>
  );
}

interface QueryPlaceholderProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for the content of `query` while it loads or after it fails. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps) {
  if (query.isError) {
    return (
      <MessageCard
        icon="alert-circle-outline"
        tone="destructive"
        title="Could not load this"
        message="Your diary is unchanged."
      >
        <Button variant="secondary" label="Retry" onPress={query.refetch} />
      </MessageCard>
    );
  }
  return <DelayedSpinner />;
}

const styles = StyleSheet.create({
  spinner: { justifyContent: 'center', height: ROW_HEIGHT + SPACING.lg },
});
