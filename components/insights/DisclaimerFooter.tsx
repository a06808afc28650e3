import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { DISCLAIMER } from '@/domain/insights/disclaimer';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

export function DisclaimerFooter() {
  const { colors } = useAppTheme();
  const { topEdge } = useTabBarInsets();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.pageBackground, borderColor: colors.divider },
        // The negative margin covers the padding that TabScrollView reserves for the tab bar.
        { marginTop: -topEdge, paddingBottom: topEdge + SPACING.sm },
      ]}
    >
      <AppText
        variant={isLargeText ? 'iconLabel' : 'caption'}
        color="foregroundMuted"
        align="center"
      >
        {DISCLAIMER}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
});
