import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { serializePattern, type Pattern } from '@/domain/pattern';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { savePattern } from '@/store/lock/lockThunks';

import { FORGOTTEN_PATTERN_MESSAGE } from './ForgottenPatternFooter';
import { PatternInput } from './PatternInput';

const CONFIRM_INSTRUCTION = 'Draw it again to confirm';

/** Asks for a new pattern twice and stores it. */
export function PatternCreation({ onSaved }: { onSaved: () => void }) {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const [firstPattern, setFirstPattern] = useState<Pattern | null>(null);

  async function submitPattern(pattern: Pattern): Promise<string | null> {
    if (!firstPattern) {
      setFirstPattern(pattern);
      accessibility.announceMessage(CONFIRM_INSTRUCTION);
      return null;
    }
    if (serializePattern(pattern) !== serializePattern(firstPattern)) {
      setFirstPattern(null);
      return 'The patterns didn’t match. Start again.';
    }
    await dispatch(savePattern(pattern));
    onSaved();
    return null;
  }

  return (
    <>
      <PatternInput
        instruction={firstPattern ? CONFIRM_INSTRUCTION : 'Draw a line through 4 or more dots'}
        onSubmit={submitPattern}
        failureMessage={SAVE_ERROR_MESSAGE}
      />
      <Notice
        icon="key-outline"
        tone="noPoop"
        title="Choose one you’ll remember"
        message={FORGOTTEN_PATTERN_MESSAGE}
      />
    </>
  );
}
