import { useQuickLog } from '@/components/entry/useQuickLog';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { createNoPoopEntry, createNormalMovement } from '@/domain/entry';

import { QuickLogCard } from './QuickLogCard';

export function QuickLogButtons() {
  const { logEntry, replaceMarkDialog } = useQuickLog();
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
      {replaceMarkDialog && <ConfirmDialog {...replaceMarkDialog} />}
    </>
  );
}
