import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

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
  const characterCount = countCharacters(value);
  const remainingCount = Math.max(maxCharacterCount - characterCount, 0);
  const hasLimit = Number.isFinite(maxCharacterCount);
  const hasCounter = hasLimit && (inputProps.multiline || remainingCount <= COUNTER_THRESHOLD);

  function handleChangeText(text: string) {
    // Replacing a surrogate pair with two letters passes maxLength but adds a character.
    if (countCharacters(text) <= characterCount + remainingCount) {
      onChangeText(text);
    }
  }

  return (
    <Section label={label}>
      <TextInput
        aria-label={label}
        importantForAutofill="no"
        placeholderTextColor={colors.foregroundMuted}
        {...inputProps}
        value={value}
        onChangeText={handleChangeText}
        // maxLength counts UTF-16 code units, whereas the limit counts characters.
        maxLength={hasLimit ? value.length + remainingCount : undefined}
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
