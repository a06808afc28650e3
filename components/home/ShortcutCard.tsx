import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

interface ShortcutCardProps {
  icon: IconName;
  label: string;
  href: Href;
}

export function ShortcutCard({ icon, label, href }: ShortcutCardProps) {
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(href)} style={styles.button}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} color="accent" />
        <AppText variant="bodyStrong">{label}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.sm,
    paddingEnd: SPACING.sm,
  },
});
