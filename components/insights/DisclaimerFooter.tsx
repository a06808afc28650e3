import { StyleSheet, View } from 'react-native';

import { useTabBarInsets } from '@/components/navigation/FloatingTabBar';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { DISCLAIMER } from '@/domain/insights/foodLabels';
import { useAppTheme } from '@/hooks/useAppTheme';

/** Keeps the footer, which does not scroll, to two lines. */
const MAX_FONT_SCALE = 1.5;

export function DisclaimerFooter() {
  const { colors } = useAppTheme();
  const { topEdge } = useTabBarInsets();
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
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
