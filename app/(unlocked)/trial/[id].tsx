import { useLocalSearchParams } from 'expo-router';

import { TrialScreen } from '@/components/trial/TrialScreen';

export default function TrialRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TrialScreen key={id} id={id} />;
}
