import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import { MAX_NOTES_LENGTH } from '@/domain/entry';
import { countCharacters } from '@/domain/text';
import { useAppTheme } from '@/hooks/useAppTheme';

interface NotesFieldProps {
  notes: string;
  onChange: (notes: string) => void;
}

export function NotesField({ notes, onChange }: NotesFieldProps) {
  const { colors } = useAppTheme();
  const characterCount = countCharacters(notes);
  const remainingCount = MAX_NOTES_LENGTH - characterCount;

  function handleChangeText(text: string) {
    // Replacing a surrogate pair with two letters passes maxLength but adds a character.
    if (countCharacters(text) <= MAX_NOTES_LENGTH) {
      onChange(text);
    }
  }

  return (
    <Card>
      <Section label="Notes">
        <TextInput
          aria-label="Notes"
          multiline
          value={notes}
          onChangeText={handleChangeText}
          // maxLength counts UTF-16 code units, whereas the limit counts characters.
          maxLength={notes.length + remainingCount}
          importantForAutofill="no"
          placeholder="Anything worth remembering"
          placeholderTextColor={colors.foregroundMuted}
          style={[styles.input, { color: colors.foreground, backgroundColor: colors.surfaceInset }]}
        />
        <AppText variant="caption" color="foregroundMuted" align="right" hasTabularNumerals>
          {remainingCount === 0 && 'Limit reached · '}
          {characterCount}/{MAX_NOTES_LENGTH}
        </AppText>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    minHeight: 112,
    padding: SPACING.md,
    borderRadius: RADII.control,
    textAlignVertical: 'top',
  },
});
