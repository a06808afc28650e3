import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE, PAGE_GUTTER, RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import { MAX_SEARCH_LENGTH } from '@/domain/history/search';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCloseScreen } from '@/hooks/useScreen';

const DEBOUNCE_DELAY_MS = 150;

/** Holds the typed text, so that a keystroke does not render the results. `onSearch` is debounced. */
export function SearchBar({ onSearch }: { onSearch: (searchText: string) => void }) {
  const { colors } = useAppTheme();
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [onSearch, text]);

  function clearText() {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={closeScreen} />
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search your diary"
          placeholder={isLargeText ? 'Search' : 'Notes, symptoms, foods'}
          placeholderTextColor={colors.foregroundMuted}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { color: colors.foreground, backgroundColor: colors.surfaceInset }]}
        />
        {text !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="foregroundMuted"
              onPress={clearText}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingStart: SPACING.xs,
    paddingEnd: PAGE_GUTTER,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    // A lineHeight shifts the text of a single-line input off center on iOS.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: MIN_TARGET_SIZE,
    paddingStart: SPACING.md,
    paddingEnd: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  clearButton: { position: 'absolute', end: 0 },
});
