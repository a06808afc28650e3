import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { TimerControls } from '@/components/timer/TimerControls';
import { TimerCounter } from '@/components/timer/TimerCounter';
import { TimerNotice } from '@/components/timer/TimerNotice';
import { TimerReminderRow } from '@/components/timer/TimerReminderRow';

export default function TimerRoute() {
  return (
    <StackScreen header={<StackHeader title="Toilet timer" />} footer={<TimerControls />}>
      <TimerCounter />
      <TimerNotice />
      <TimerReminderRow />
    </StackScreen>
  );
}
