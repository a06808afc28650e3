import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraseDialog } from '@/components/settings/EraseDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export const FORGOTTEN_PATTERN_MESSAGE =
  'A forgotten pattern can only be cleared by erasing all data.';

export function ForgottenPatternFooter() {
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.footer, !isLargeText && styles.narrowFooter]}>
      <AppText variant="caption" color="foregroundMuted" align="center">
        {FORGOTTEN_PATTERN_MESSAGE}
      </AppText>
      <Button variant="text" label="Forgot pattern?" onPress={() => setIsEraseDialogOpen(true)} />
      {isEraseDialogOpen && <EraseDialog onCancel={() => setIsEraseDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
  narrowFooter: { alignSelf: 'center', maxWidth: 264 },
});
