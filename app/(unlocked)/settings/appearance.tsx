import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AccentCard, ContrastCard, ThemeModeCard } from '@/components/settings/AppearanceCards';

export default function AppearanceRoute() {
  return (
    <StackScreen header={<StackHeader title="Appearance" />}>
      <ThemeModeCard />
      <AccentCard />
      <ContrastCard />
    </StackScreen>
  );
}
