import { useEffect } from 'react';

import { useServices } from './useServices';

/** Announces `message` to screen readers on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  const { accessibility } = useServices();

  useEffect(() => {
    accessibility.announceMessage(message);
  }, [accessibility, message]);
}
