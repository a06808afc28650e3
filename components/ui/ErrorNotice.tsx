import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { Notice } from './Notice';

/** An inline error, announced to screen readers when it appears. */
export function ErrorNotice({ message }: { message: string }) {
  const { accessibility } = useServices();

  useEffect(() => {
    accessibility.announceMessage(message);
  }, [accessibility, message]);

  return <Notice icon="alert-circle" tone="destructive" title={message} />;
}
