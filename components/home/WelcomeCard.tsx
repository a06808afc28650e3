import { usePickImportFile } from '@/components/transfer/usePickImportFile';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';

export function WelcomeCard() {
  const pickFile = usePickImportFile();
  return (
    <MessageCard
      icon="leaf-outline"
      title="Welcome to Fennel"
      message="One tap logs your day. Everything stays on this phone: no account, no cloud."
    >
      <Button variant="text" label="Restore a backup" onPress={pickFile} />
    </MessageCard>
  );
}
