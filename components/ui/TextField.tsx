import { createContext, use, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';

import { RADII, ROW_HEIGHT, SELECTED_BORDER_WIDTH, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import { countCharacters } from '@/domain/text';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { ErrorText } from './ErrorNotice';
import { Section } from './Section';

/** A single-line field shows its counter only this close to the limit. */
const COUNTER_THRESHOLD = 10;
const MULTILINE_HEIGHT = 88;

const IsSavingContext = createContext(false);

/** While `isSaving`, ignores touches and typing, which the pending write would not include. */
export function FormContent({
  isSaving = false,
  style,
  ...viewProps
}: ViewProps & { isSaving?: boolean; ref?: Ref<View> }) {
  return (
    <IsSavingContext value={isSaving}>
      <View collapsable={false} {...viewProps} style={[style, isSaving && styles.saving]} />
    </IsSavingContext>
  );
}

interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'onChange' | 'onChangeText' | 'style'
> {
  label: string;
  value: string;
  /** Limits typing. A longer `value` is shown in full and can be shortened. */
  maxCharacterCount?: number;
  errorMessage?: string | null;
  onChangeText: (text: string) => void;
}

function CharacterCounter({ count, maxCount }: { count: number; maxCount: number }) {
  return (
    <AppText variant="caption" color="foregroundMuted" align="right" hasTabularNumerals>
      {count >= maxCount && 'Limit reached · '}
      {count}/{maxCount}
    </AppText>
  );
}

/** A labelled text input for screens and sheets. */
export function TextField({
  label,
  value,
  maxCharacterCount = Infinity,
  errorMessage,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useAppTheme();
  const isSaving = use(IsSavingContext);
  // In a sheet, `value` arrives one commit after the keystroke. TextInput would restore the old
  // text in between and move the caret, so the typed text is shown until `value` changes.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  const characterCount = countCharacters(text);
  const remainingCount = Math.max(maxCharacterCount - characterCount, 0);
  const hasLimit = Number.isFinite(maxCharacterCount);
  const hasCounter = hasLimit && (inputProps.multiline || remainingCount <= COUNTER_THRESHOLD);

  function handleChangeText(typedText: string) {
    // Replacing a surrogate pair with two letters passes maxLength but adds a character.
    if (countCharacters(typedText) <= characterCount + remainingCount) {
      setText(typedText);
      onChangeText(typedText);
    }
  }

  return (
    <Section label={label}>
      <TextInput
        aria-label={label}
        importantForAutofill="no"
        placeholderTextColor={colors.foregroundMuted}
        {...inputProps}
        value={text}
        editable={!isSaving}
        onChangeText={handleChangeText}
        // maxLength counts UTF-16 code units, whereas the limit counts characters.
        maxLength={hasLimit ? text.length + remainingCount : undefined}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { color: colors.foreground, backgroundColor: colors.surface },
          { borderColor: errorMessage ? colors.destructive : colors.divider },
        ]}
      />
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {hasCounter && <CharacterCounter count={characterCount} maxCount={maxCharacterCount} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  saving: { pointerEvents: 'none' },
  input: {
    // A line height displaces the text of a single-line input on iOS.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: ROW_HEIGHT,
    padding: SPACING.md,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.control,
  },
  multilineInput: { ...TEXT_STYLES.body, minHeight: MULTILINE_HEIGHT, textAlignVertical: 'top' },
});
