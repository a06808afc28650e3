import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { MessageCard, type MessageCardProps } from '@/components/ui/MessageCard';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAnnouncement } from '@/hooks/useServices';
import { selectImportFileName, selectImportKind } from '@/store/transfer/importSlice';

import { IMPORT_WORDING } from './useImportActions';

interface ImportScreenProps {
  /** Defaults to "Import a CSV" or "Restore a backup". */
  title?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step. */
export function ImportScreen({ title, footer, children }: ImportScreenProps) {
  const kind = useAppSelector(selectImportKind);
  return (
    <StackScreen
      header={<StackHeader title={title ?? IMPORT_WORDING[kind].title} />}
      footer={footer}
    >
      {children}
    </StackScreen>
  );
}

/** The first card of a step. It names the file and announces the step. */
export function ImportStatusCard({ children, ...cardProps }: MessageCardProps & { title: string }) {
  const fileName = useAppSelector(selectImportFileName);

  useAnnouncement(`${cardProps.title}\n${cardProps.message}`);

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

interface GuardedButtonProps {
  label: string;
  /** What the user has to do first, or false. */
  disabledReason: string | false;
  onPress: () => void;
}

export function GuardedButton({ label, disabledReason, onPress }: GuardedButtonProps) {
  return (
    <>
      {disabledReason && (
        <AppText
          variant="caption"
          color="foregroundMuted"
          align="center"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {disabledReason}
        </AppText>
      )}
      <Button label={label} disabled={disabledReason !== false} onPress={onPress} />
    </>
  );
}

/** Returns the first of `items`, and the button that shows another page of them. */
export function usePagedItems<Item>(items: readonly Item[], pageSize: number, buttonLabel: string) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton: visibleCount < items.length && (
      <Button
        variant="text"
        label={buttonLabel}
        onPress={() => setVisibleCount(visibleCount + pageSize)}
      />
    ),
  };
}

const styles = StyleSheet.create({
  fileName: { alignItems: 'center' },
});
