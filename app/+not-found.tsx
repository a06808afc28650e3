import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsLocked } from '@/store/lock/lockSlice';

export default function NotFoundRoute() {
  const isLocked = useAppSelector(selectIsLocked);

  // Unlike a redirect, dismissTo returns to a mounted screen instead of mounting a second copy.
  useEffect(() => {
    router.dismissTo(isLocked ? '/lock' : '/');
  }, [isLocked]);

  return null;
}
