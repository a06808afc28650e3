import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useAnnouncement } from '@/hooks/useServices';

import { AppText } from './AppText';
import { Notice } from './Notice';

/** An inline error, announced to screen readers when it appears. */
export function ErrorNotice({ message }: { message: string }) {
  useAnnouncement(message);

  return <Notice icon="alert-circle" tone="destructive" title={message} />;
}

/** An error without a background, for a field or a dialog. It is announced likewise. */
export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <AppText variant="control" color="destructive" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
      {message}
    </AppText>
  );
}
