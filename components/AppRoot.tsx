import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
