import { RootStack } from '@/components/navigation/RootStack';
import { AppProviders } from '@/components/startup/AppProviders';
import { StartupGate } from '@/components/startup/StartupGate';

export { RenderErrorScreen as ErrorBoundary } from '@/components/startup/ErrorScreens';

export default function AppLayout() {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
