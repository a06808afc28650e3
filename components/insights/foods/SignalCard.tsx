import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { TestFoodButton } from '@/components/trial/TrialLinks';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import { formatExposure, POINTS_CAPTIONS } from '@/domain/insights/foodLabels';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import { useIsActiveTab } from '@/hooks/useScreen';

import { FoodMeanBars } from './FoodMeanBars';

export function SignalCard({ signals }: { signals: FoodSignal[] }) {
  const isActiveTab = useIsActiveTab();
  return (
    <Card label="Stands out · Past year" style={styles.card}>
      {signals.map(({ tagId, lag, meanPoints }, index) => (
        <Fragment key={tagId}>
          {index > 0 && <Divider />}
          <AppText variant="cardHeading">Worse days {formatExposure(tagId, lag)}</AppText>
          <FoodMeanBars caption={POINTS_CAPTIONS[lag]} means={meanPoints} />
          <TestFoodButton
            tagId={tagId}
            variant="text"
            isOnHiddenTab={!isActiveTab}
            style={styles.button}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  // The touch target is taller than the label and extends into the card's padding.
  button: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
