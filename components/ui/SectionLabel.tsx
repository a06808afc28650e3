import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="cardLabel" color="foregroundMuted">
      {children}
    </AppText>
  );
}
