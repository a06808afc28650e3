import { MessageCard } from '@/components/ui/MessageCard';

export function WelcomeCard() {
  return (
    <MessageCard
      icon="leaf-outline"
      title="Welcome to Fennel"
      message="One tap logs your day. Everything stays on this phone: no account, no cloud."
    />
  );
}
