import { PatternLockSettings } from '@/components/lock/PatternLockSettings';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';

export default function PatternLockRoute() {
  return (
    <StackScreen header={<StackHeader title="Pattern lock" />}>
      <PatternLockSettings />
    </StackScreen>
  );
}
