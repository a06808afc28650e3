import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/entry/form/EntryForm';
import { isValidDayKey } from '@/domain/days';
import { createNormalMovement } from '@/domain/entry';
import { createEntryDraft } from '@/domain/entryDraft';
import { getElapsedSec } from '@/domain/timer';
import { useAppSelector } from '@/hooks/useAppStore';
import { createNewEntryParams, useServices } from '@/hooks/useServices';
import { selectTimerSession } from '@/store/timerApi';

/** `dayKey` starts the form on that day. `source=timer` fills it from the stopped timer. */
export default function NewEntryRoute() {
  const services = useServices();
  const session = useAppSelector(selectTimerSession);
  const params = useLocalSearchParams<{ dayKey?: string; source?: string }>();
  const dayKey =
    params.dayKey !== undefined && isValidDayKey(params.dayKey) ? params.dayKey : undefined;

  function createDraft() {
    const entryParams = createNewEntryParams(services, dayKey);
    if (params.source !== 'timer' || !session) {
      return createEntryDraft('new', createNormalMovement(entryParams));
    }
    const movement = createNormalMovement({ ...entryParams, occurredAt: session.startedAt });
    return createEntryDraft('timer', {
      ...movement,
      durationSec: getElapsedSec(session, services.clock.getEpochMs()),
    });
  }

  return <EntryForm href="/entry/new" createDraft={createDraft} />;
}
