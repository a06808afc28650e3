import { DraftWarningNotice } from '@/components/entry/WarningSignNotice';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import type { MovementEntry } from '@/domain/entry';

import { BristolField } from './BristolField';
import { ColorField } from './ColorField';
import { DurationField } from './DurationField';
import { SeverityField } from './SeverityField';

interface MovementFieldsProps {
  movement: MovementEntry;
  onChange: (movement: MovementEntry) => void;
}

export function MovementFields({ movement, onChange }: MovementFieldsProps) {
  function updateFields(changes: Partial<MovementEntry>) {
    onChange({ ...movement, ...changes });
  }

  return (
    <>
      <Card>
        <BristolField value={movement.bristol} onChange={(bristol) => updateFields({ bristol })} />
        <ColorField value={movement.color} onChange={(color) => updateFields({ color })} />
      </Card>
      <Card>
        <SeverityField
          label="Pain"
          value={movement.pain}
          onChange={(pain) => updateFields({ pain })}
        />
        <SeverityField
          label="Strain"
          value={movement.strain}
          onChange={(strain) => updateFields({ strain })}
        />
        <SeverityField
          label="Urgency"
          value={movement.urgency}
          onChange={(urgency) => updateFields({ urgency })}
        />
      </Card>
      <ListCard>
        <SwitchRow
          icon="water-outline"
          title="Blood"
          isOn={movement.blood}
          onChange={(blood) => updateFields({ blood, bloodAmount: null })}
        />
        <SwitchRow
          icon="ellipse-outline"
          title="Mucus"
          isOn={movement.mucus}
          onChange={(mucus) => updateFields({ mucus })}
        />
        <DurationField
          value={movement.durationSec}
          onChange={(durationSec) => updateFields({ durationSec })}
        />
      </ListCard>
      <DraftWarningNotice entry={movement} />
    </>
  );
}
