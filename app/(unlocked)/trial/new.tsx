import { useLocalSearchParams } from 'expo-router';

import { TrialForm } from '@/components/trial/TrialForm';

/** `tagId` preselects a food. */
export default function NewTrialRoute() {
  const { tagId } = useLocalSearchParams<{ tagId?: string }>();
  return <TrialForm requestedTagId={tagId} />;
}
