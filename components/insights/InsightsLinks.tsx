import { router } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_FONT_SCALES } from '@/constants/textStyles';

const EXPLANATIONS = {
  Abnormal:
    'A movement of type 1, 2, 6 or 7, or one with blood, mucus, moderate or severe pain, or a black, red or pale color. A day is abnormal if it has such a movement or is marked no poop. It is a label for sorting days, not a diagnosis.',
  'Symptom points':
    'They tell a slightly off day from a very bad one. Hard or loose stool, a no-poop day, blood, mucus, an odd color and accidents add 1 or 2 points each. Pain, strain, urgency, belly pain and bloating add 1 to 3. They are not a medical score.',
  'Stands out':
    'Fennel looks through the past year for a food whose days, or the days after, had clearly more points than chance would explain. It allows for weekends and long bad spells. It can miss a food, and it can’t show a cause.',
  'Movements a day':
    'A day you didn’t log may have been a day without a movement. So when more than 1 day in 5 is missing, the figure says “At least” and isn’t compared with the time before. In the rows under the bars, a stronger color means more severe.',
};

/** The rows that end both views of Insights. */
export function InsightsLinks() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title="Report for your doctor"
          onPress={() => router.navigate('/settings/report')}
        />
        <ListRow
          icon="help-circle-outline"
          title="How Fennel counts"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title="How Fennel counts"
          dismissLabel="Close"
          onDismiss={() => setIsSheetOpen(false)}
        >
          {Object.entries(EXPLANATIONS).map(([term, explanation]) => (
            <Section key={term} label={term}>
              <AppText variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
                {explanation}
              </AppText>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
