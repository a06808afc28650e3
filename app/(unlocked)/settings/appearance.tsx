import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AccentCard } from '@/components/settings/appearance/AccentCard';
import { ContrastCard } from '@/components/settings/appearance/ContrastCard';
import { ThemeModeCard } from '@/components/settings/appearance/ThemeModeCard';

export default function AppearanceRoute() {
  return (
    <StackScreen header={<StackHeader title="Appearance" />}>
      <ThemeModeCard />
      <AccentCard />
      <ContrastCard />
    </StackScreen>
  );
}
