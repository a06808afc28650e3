import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { MessageCard, type MessageCardProps } from '@/components/ui/MessageCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectImportFileName } from '@/store/transfer/importSlice';

/** The first card of each import step. It names the file and announces the step. */
export function ImportStatusCard({ children, ...cardProps }: MessageCardProps & { title: string }) {
  const fileName = useAppSelector(selectImportFileName);
  const announcement = `${cardProps.title}\n${cardProps.message}`;

  useAnnouncement(announcement);

  return (
    <MessageCard {...cardProps}>
      {fileName !== undefined && (
        <View style={styles.fileName}>
          <Chip icon="document-outline" label={fileName} />
        </View>
      )}
      {children}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  fileName: { alignItems: 'center' },
});
