import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/**
 * Hidden tabs stay mounted, so they skip their queries while this is false. Unlike `useIsFocused`,
 * it stays true under a stack screen, so History keeps its loaded pages during an edit.
 */
export function useIsActiveTab(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[state.index]?.key === key);
}
