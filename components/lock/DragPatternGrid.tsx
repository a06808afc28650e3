import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Pattern } from '@/domain/pattern';

import { findDotAt, type Point } from './gridGeometry';
import { PatternDrawing, type GridState } from './PatternDrawing';
import { usePatternDraft } from './usePatternDraft';

export interface PatternGridProps {
  state: GridState;
  onSubmit: (pattern: Pattern) => void;
}

export function DragPatternGrid({ state, onSubmit }: PatternGridProps) {
  const { pattern, selectDot, clearPattern, submitPattern } = usePatternDraft(onSubmit);
  const [pointer, setPointer] = useState<Point | null>(null);

  function trackPointer({ x, y }: Point) {
    setPointer({ x, y });
    const dotIndex = findDotAt({ x, y });
    if (dotIndex !== undefined) {
      selectDot(dotIndex);
    }
  }

  const panGesture = Gesture.Pan()
    .enabled(state !== 'disabled')
    .runOnJS(true)
    // Activating at once keeps the surrounding scroll view from taking a vertical stroke.
    .minDistance(0)
    .onBegin(trackPointer)
    .onUpdate(trackPointer)
    .onEnd((point, wasCompleted) => {
      if (wasCompleted) {
        trackPointer(point);
        submitPattern();
      }
    })
    .onFinalize(clearPattern);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label="Pattern grid, 3 by 3 dots"
        collapsable={false}
        style={styles.grid}
      >
        <PatternDrawing pattern={pattern} state={state} pointer={pointer} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
});
