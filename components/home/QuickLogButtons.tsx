import { useQuickLog } from '@/components/entry/useEntrySaver';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { createNoPoopEntry, createNormalMovement } from '@/domain/entry';

import { QuickLogCard } from './QuickLogCard';

export function QuickLogButtons() {
  const { logEntry, replacementDialog } = useQuickLog();
  return (
    <>
      <TwoColumnGrid>
        <QuickLogCard
          isPrimary
          icon="checkmark-circle-outline"
          title="Normal"
          caption="Type 4, no symptoms"
          onPress={() => logEntry(createNormalMovement)}
        />
        <QuickLogCard
          icon="remove-circle-outline"
          title="No poop today"
          caption="Mark the day"
          onPress={() => logEntry(createNoPoopEntry)}
        />
      </TwoColumnGrid>
      {replacementDialog && <ConfirmDialog {...replacementDialog} />}
    </>
  );
}
