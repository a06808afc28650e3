import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice } from './Notice';

/** An inline error, announced to screen readers when it appears. */
export function ErrorNotice({ message }: { message: string }) {
  useAnnouncement(message);

  return <Notice icon="alert-circle" tone="destructive" title={message} />;
}
