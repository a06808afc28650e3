import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { FOOD_PROMPT_MODES, type FoodPromptMode } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';

const FOOD_PROMPT_TITLE = 'Ask about foods';
const FOOD_PROMPT_LABELS: Record<FoodPromptMode, string> = {
  everyLog: 'After every log',
  daily: 'Once a day',
};

export function LoggingSection() {
  const [settings, updateSettings] = useSettings();
  return (
    <Section label="Logging">
      <ListCard>
        <View style={styles.foodPrompt}>
          <RowContent icon="restaurant-outline" title={FOOD_PROMPT_TITLE} />
          <SegmentedControl
            label={FOOD_PROMPT_TITLE}
            values={FOOD_PROMPT_MODES}
            selectedValue={settings.foodPromptMode}
            getLabel={(mode) => FOOD_PROMPT_LABELS[mode]}
            onChange={(foodPromptMode) => updateSettings({ foodPromptMode })}
          />
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  foodPrompt: { paddingBottom: SPACING.md },
});
