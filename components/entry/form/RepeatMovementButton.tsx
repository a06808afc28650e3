import { shallowEqual } from 'react-redux';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import type { MovementEntry } from '@/domain/entry';
import { formatEntryTitle, listEntryDetails } from '@/domain/entryLabels';
import { copyObservations } from '@/domain/history/previousMovement';
import type { Timestamp } from '@/domain/timestamps';
import { useServices } from '@/hooks/useServices';
import { useGetPreviousMovementQuery } from '@/store/diaryApi';

const LABEL = 'Same as last time';

interface RepeatMovementButtonProps {
  movement: MovementEntry;
  /** The initial `occurredAt` of the draft. The latest movement up to this time is copied. */
  initialTime: Timestamp;
  onChange: (movement: MovementEntry) => void;
}

export function RepeatMovementButton({
  movement,
  initialTime,
  onChange,
}: RepeatMovementButtonProps) {
  const { accessibility, haptics } = useServices();
  const { currentData: previousMovement } = useGetPreviousMovementQuery(initialTime);
  if (!previousMovement) {
    return null;
  }

  const repeatedMovement = copyObservations(previousMovement, movement);
  const isApplied = shallowEqual(movement, repeatedMovement);
  const details = listEntryDetails({ ...previousMovement, durationSec: null });
  const summary = [formatEntryTitle(previousMovement), ...details].join(' · ');

  function repeatMovement() {
    haptics.playSelection();
    accessibility.announceMessage(`Filled in: ${summary}`);
    onChange(repeatedMovement);
  }

  return (
    <ListCard>
      <Touchable aria-label={LABEL} accessibilityHint={summary} onPress={repeatMovement}>
        <RowContent icon="repeat" title={LABEL} description={summary}>
          <Icon
            name={isApplied ? 'checkmark-circle' : 'arrow-down-circle-outline'}
            size={24}
            color="accent"
          />
        </RowContent>
      </Touchable>
    </ListCard>
  );
}
