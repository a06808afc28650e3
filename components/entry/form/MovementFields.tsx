import { DraftWarningNotice } from '@/components/entry/WarningSignNotice';
import { Card } from '@/components/ui/Card';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Swatch, SwatchGroup } from '@/components/ui/Swatch';
import { STOOL_SWATCHES } from '@/constants/colors';
import {
  BLOOD_AMOUNTS,
  STOOL_COLOR_LABELS,
  STOOL_COLORS,
  type BloodAmount,
  type MovementEntry,
} from '@/domain/entry';
import { BLOOD_AMOUNT_LABELS } from '@/domain/entryLabels';
import { FLAG_SYMPTOM_IDS, GRADED_SYMPTOM_IDS, SYMPTOM_LABELS } from '@/domain/symptoms';

import { BristolField } from './BristolField';
import { SeverityField } from './SeverityField';

interface MovementFieldsProps {
  movement: MovementEntry;
  onChange: (movement: MovementEntry) => void;
}

function NoticedCard({ movement, onChange }: MovementFieldsProps) {
  function toggleSymptom(id: (typeof FLAG_SYMPTOM_IDS)[number]) {
    const bloodAmount = id === 'blood' ? null : movement.bloodAmount;
    onChange({ ...movement, [id]: !movement[id], bloodAmount });
  }

  /** The amount is optional: pressing the selected one clears it. */
  function toggleBloodAmount(amount: BloodAmount) {
    onChange({ ...movement, bloodAmount: amount === movement.bloodAmount ? null : amount });
  }

  return (
    <Card>
      <Section label="Noticed">
        <ChipGroup>
          {FLAG_SYMPTOM_IDS.map((id) => (
            <ChoiceChip
              key={id}
              label={SYMPTOM_LABELS[id]}
              isSelected={movement[id]}
              onPress={() => toggleSymptom(id)}
            />
          ))}
        </ChipGroup>
      </Section>
      {movement.blood && (
        <Section label="How much blood">
          <SegmentedControl
            label="How much blood"
            values={BLOOD_AMOUNTS}
            selectedValue={movement.bloodAmount}
            getLabel={(amount) => BLOOD_AMOUNT_LABELS[amount]}
            onChange={toggleBloodAmount}
          />
        </Section>
      )}
    </Card>
  );
}

/** The color is optional: pressing the selected swatch clears it. */
function ColorCard({ movement, onChange }: MovementFieldsProps) {
  return (
    <Card label="Color">
      <SwatchGroup label="Color">
        {STOOL_COLORS.map((color) => (
          <Swatch
            key={color}
            {...STOOL_SWATCHES[color]}
            label={STOOL_COLOR_LABELS[color]}
            isSelected={color === movement.color}
            onPress={() =>
              onChange({ ...movement, color: color === movement.color ? null : color })
            }
          />
        ))}
      </SwatchGroup>
    </Card>
  );
}

export function MovementFields({ movement, onChange }: MovementFieldsProps) {
  return (
    <>
      <Card>
        <BristolField
          value={movement.bristol}
          onChange={(bristol) => onChange({ ...movement, bristol })}
        />
      </Card>
      <NoticedCard movement={movement} onChange={onChange} />
      <Card>
        {GRADED_SYMPTOM_IDS.map((id) => (
          <SeverityField
            key={id}
            label={SYMPTOM_LABELS[id]}
            value={movement[id]}
            onChange={(severity) => onChange({ ...movement, [id]: severity })}
          />
        ))}
      </Card>
      <ColorCard movement={movement} onChange={onChange} />
      {/* Below every field that can trigger it, so that it moves none of them. */}
      <DraftWarningNotice entry={movement} />
    </>
  );
}
