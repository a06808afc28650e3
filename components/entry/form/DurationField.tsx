import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { TextField } from '@/components/ui/TextField';
import {
  createDurationInput,
  MAX_DURATION_PARTS,
  parseDurationPart,
  type DurationInput,
} from '@/domain/duration';
import { applyDurationInput, type EntryDraft } from '@/domain/entryDraft';

const PART_LABELS = { minutes: 'Minutes', seconds: 'Seconds' };

interface DurationFieldProps {
  draft: EntryDraft;
  onChange: (draft: EntryDraft) => void;
}

export function DurationField({ draft, onChange }: DurationFieldProps) {
  const input = draft.durationInput ?? createDurationInput(draft.entry.durationSec);

  function renderPart(part: keyof DurationInput) {
    const isInvalid = draft.durationInput && parseDurationPart(input, part) === null;
    return (
      <TextField
        label={PART_LABELS[part]}
        aria-label={`Duration, ${part}`}
        value={input[part]}
        placeholder="0"
        inputMode="numeric"
        errorMessage={isInvalid ? `Use a whole number up to ${MAX_DURATION_PARTS[part]}.` : null}
        onChangeText={(text) => onChange(applyDurationInput(draft, { ...input, [part]: text }))}
      />
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Duration
      </AppText>
      <TwoColumnGrid>
        {renderPart('minutes')}
        {renderPart('seconds')}
      </TwoColumnGrid>
    </Card>
  );
}
