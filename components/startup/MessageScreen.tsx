import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageCard, type MessageCardProps } from '@/components/ui/MessageCard';
import { PAGE_GUTTER } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A full-screen message that needs neither the store nor a navigator. */
export function MessageScreen(cardProps: MessageCardProps) {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.pageBackground }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <MessageCard {...cardProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: PAGE_GUTTER },
});
