import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraseDialog } from '@/components/settings/EraseDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';

export const FORGOTTEN_PATTERN_MESSAGE =
  'A forgotten pattern can only be cleared by erasing all data.';

export function ForgottenPatternFooter() {
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="foregroundMuted" align="center">
        {FORGOTTEN_PATTERN_MESSAGE}
      </AppText>
      <Button variant="text" label="Forgot pattern?" onPress={() => setIsEraseDialogOpen(true)} />
      {isEraseDialogOpen && <EraseDialog onCancel={() => setIsEraseDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', maxWidth: 264, paddingTop: SPACING.lg },
});
