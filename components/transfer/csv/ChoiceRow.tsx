import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedItems } from '@/components/transfer/ImportScreen';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionTile } from '@/components/ui/OptionTile';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const CHOICES_PER_PAGE = 30;

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Drawn before the label. */
  picture?: ReactNode;
}

interface ChoiceListProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  isSelected: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

/** A radio group of full-width tiles. */
export function ChoiceList<Value>({
  label,
  choices,
  isSelected,
  onSelect,
}: ChoiceListProps<Value>) {
  const isLargeText = useIsLargeText();
  const { visibleItems, moreButton } = usePagedItems(choices, CHOICES_PER_PAGE, 'Show more');
  return (
    <>
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {visibleItems.map(({ value, label: title, description, picture }, index) => (
          <OptionTile
            key={index}
            role="radio"
            aria-label={description === undefined ? title : `${title}, ${description}`}
            isSelected={isSelected(value)}
            onPress={() => onSelect(value)}
            style={styles.tile}
          >
            {!isLargeText && picture}
            <View style={styles.text}>
              <AppText variant="bodyStrong" color={isSelected(value) ? 'accent' : 'foreground'}>
                {title}
              </AppText>
              {description !== undefined && (
                <AppText variant="caption" color="foregroundMuted">
                  {description}
                </AppText>
              )}
            </View>
            {isSelected(value) && !isLargeText && <Icon name="checkmark" color="accent" />}
          </OptionTile>
        ))}
      </View>
      {moreButton}
    </>
  );
}

interface ChoiceSheetProps<Value> extends Omit<ChoiceListProps<Value>, 'label'> {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
}

export function ChoiceSheet<Value>({
  title,
  subtitle,
  onDismiss,
  ...listProps
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} subtitle={subtitle} dismissLabel="Cancel" onDismiss={onDismiss}>
      <ChoiceList label={title} {...listProps} />
    </Sheet>
  );
}

interface ChoiceRowProps<Value> {
  title: string;
  description?: string;
  /** The title of the sheet. */
  question: string;
  hint?: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A settings row that shows its choice, or "Choose", and opens a sheet to change it. */
export function ChoiceRow<Value>({
  title,
  description,
  question,
  hint,
  choices,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find(({ value }) => value === selectedValue);

  function selectValue(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        title={title}
        description={description}
        value={selectedChoice?.label ?? 'Choose'}
        isValuePrompt={!selectedChoice}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={question}
          subtitle={hint}
          choices={choices}
          isSelected={(value) => value === selectedValue}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
