import { FullScreen } from '@/components/navigation/FullScreen';
import { MessageCard, type MessageCardProps } from '@/components/ui/MessageCard';

export function MessageScreen(cardProps: MessageCardProps) {
  return (
    <FullScreen>
      <MessageCard {...cardProps} />
    </FullScreen>
  );
}
