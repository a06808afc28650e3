import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'No matching entries';

interface NoResultsCardProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoResultsCard({ isFiltered, onClearFilters }: NoResultsCardProps) {
  useAnnouncement(TITLE);

  return (
    <MessageCard
      icon="search-outline"
      title={TITLE}
      message={isFiltered ? 'Try again without the filters.' : 'Try another word, or fewer words.'}
    >
      {isFiltered && <Button variant="text" label="Clear filters" onPress={onClearFilters} />}
    </MessageCard>
  );
}
