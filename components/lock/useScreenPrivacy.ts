import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectHasPattern } from '@/store/lock/lockSlice';

/** Enables the system's app-switcher protection while a pattern is set. */
export function useScreenPrivacy(): void {
  const { screenPrivacy } = useServices();
  const hasPattern = useAppSelector(selectHasPattern);

  useEffect(() => {
    screenPrivacy.setProtection(hasPattern);
  }, [screenPrivacy, hasPattern]);
}
