import { useLocalSearchParams } from 'expo-router';

import { MarkerScreen } from '@/components/insights/markers/MarkerScreen';

export default function MarkerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MarkerScreen markerId={id} />;
}
