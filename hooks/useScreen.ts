import { useNavigation, useRoute } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** True below a sheet or dialog. */
export const IsCoveredContext = createContext(false);

/** Handles Android's Back while the component is mounted and no overlay covers it. */
export function useHardwareBack(onBack: () => void): void {
  const isCovered = use(IsCoveredContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isCovered) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered]);
}

/** Returns a function that pops this screen. A repeated call does not pop the screen below it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** The selected tab's route key. `useNavigationState` would report it one render later. */
export const ActiveTabKeyContext = createContext<string | undefined>(undefined);

/**
 * Hidden tabs stay mounted, so they skip their queries while this is false. Unlike `useIsFocused`,
 * it stays true under a stack screen, so History keeps its loaded pages during an edit.
 */
export function useIsActiveTab(): boolean {
  return useRoute().key === use(ActiveTabKeyContext);
}
