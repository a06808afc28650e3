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
