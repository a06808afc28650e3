import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '@/constants/colors';
import { PAGE_GUTTER, SPACING, TRANSITION_DURATION_MS } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ToastContent } from '@/store/toastSlice';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_KIND: Record<ToastContent['kind'], { name: IconName; color: ColorToken }> = {
  success: { name: 'checkmark-circle', color: 'normal' },
  info: { name: 'information-circle', color: 'noPoop' },
  error: { name: 'alert-circle', color: 'destructive' },
};

interface ToastProps extends Pick<ToastContent, 'kind' | 'message'> {
  onUndo?: () => void;
  onDismiss: () => void;
}

export function Toast({ kind, message, onUndo, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, { top: insets.top + SPACING.xs }]}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={message}
          accessibilityHint="Dismisses this message"
          onPress={onDismiss}
          style={styles.message}
        >
          {!isLargeText && <Icon {...ICONS_BY_KIND[kind]} size={22} />}
          <AppText variant={isLargeText ? 'captionStrong' : 'bodyStrong'}>{message}</AppText>
        </Touchable>
        {onUndo && <Button variant="text" label="Undo" onPress={onUndo} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: PAGE_GUTTER, right: PAGE_GUTTER },
  card: { flexDirection: 'row', minHeight: 56, paddingVertical: SPACING.xs },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
