import { router } from 'expo-router';
import { useState } from 'react';

import { ExportCsvRow } from '@/components/transfer/ExportCsvRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { EraseDialog } from './EraseDialog';

export function DataSection() {
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <Section label="Your data">
      <ListCard>
        <ListRow
          icon="medkit-outline"
          title="Medicines and supplements"
          onPress={() => router.navigate('/settings/medicines')}
        />
        <ListRow
          icon="document-text-outline"
          title="Report for your doctor"
          onPress={() => router.navigate('/settings/report')}
        />
        <ExportCsvRow kind="entries" />
        <ExportCsvRow kind="days" />
        <ListRow
          icon="archive-outline"
          title="Back up and restore"
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          icon="trash-outline"
          title="Erase all data"
          isDestructive
          onPress={() => setIsEraseDialogOpen(true)}
        />
      </ListCard>
      {isEraseDialogOpen && (
        <EraseDialog
          onErased={() => router.navigate('/')}
          onCancel={() => setIsEraseDialogOpen(false)}
        />
      )}
    </Section>
  );
}
