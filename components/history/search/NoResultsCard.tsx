import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { useServices } from '@/hooks/useServices';

const TITLE = 'No matching entries';

interface NoResultsCardProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoResultsCard({ isFiltered, onClearFilters }: NoResultsCardProps) {
  const { accessibility } = useServices();

  useEffect(() => {
    accessibility.announceMessage(TITLE);
  }, [accessibility]);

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
