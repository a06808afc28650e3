import { useRef, useState } from 'react';

import { appendDot, type Pattern } from '@/domain/pattern';
import { useServices } from '@/hooks/useServices';

/** Collects the dots of the pattern that the user is entering. */
export function usePatternDraft(onSubmit: (pattern: Pattern) => void) {
  const { haptics } = useServices();
  const [pattern, setPattern] = useState<Pattern>([]);
  // Several gesture events can arrive between two renders, so the handlers read this ref.
  const patternRef = useRef(pattern);

  function replacePattern(nextPattern: Pattern) {
    patternRef.current = nextPattern;
    setPattern(nextPattern);
  }

  function selectDot(dotIndex: number) {
    const nextPattern = appendDot(patternRef.current, dotIndex);
    if (nextPattern !== patternRef.current) {
      haptics.playSelection();
      replacePattern(nextPattern);
    }
  }

  function clearPattern() {
    replacePattern([]);
  }

  function submitPattern() {
    if (patternRef.current.length > 0) {
      onSubmit(patternRef.current);
      clearPattern();
    }
  }

  return { pattern, selectDot, clearPattern, submitPattern };
}
