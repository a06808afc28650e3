import { useElapsedSec, useTimerPhase } from '@/components/timer/useTimer';
import { formatElapsedTime } from '@/domain/timer';

import { ShortcutCard } from './ShortcutCard';

const PHASE_LABELS = {
  running: 'Running',
  overdue: 'Running',
  stopped: 'Stopped',
  autoStopped: 'Stopped',
};

export function TimerShortcut() {
  const phase = useTimerPhase();
  const elapsedSec = useElapsedSec();
  const status =
    phase === 'idle' ? undefined : `${PHASE_LABELS[phase]} · ${formatElapsedTime(elapsedSec)}`;
  return <ShortcutCard icon="timer-outline" label="Toilet timer" status={status} href="/timer" />;
}
