import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { Touchable } from '@/components/ui/Touchable';
import { DOT_INDICES, getDotPosition, type Pattern } from '@/domain/pattern';

import type { PatternGridProps } from './DragPatternGrid';
import { CELL_SIZE } from './gridGeometry';
import { PatternDrawing } from './PatternDrawing';
import { usePatternDraft } from './usePatternDraft';

function formatDotLabel(dotIndex: number, pattern: Pattern): string {
  const { row, column } = getDotPosition(dotIndex);
  const label = `Row ${row + 1}, column ${column + 1}`;
  return pattern.includes(dotIndex) ? `${label}, selected` : label;
}

/** Screen readers intercept drags, so this grid has one button for each dot. */
export function TapPatternGrid({ state, onSubmit }: PatternGridProps) {
  const { pattern, selectDot, clearPattern, submitPattern } = usePatternDraft(onSubmit);
  const isEmpty = pattern.length === 0;
  return (
    <>
      <View style={styles.grid}>
        <PatternDrawing pattern={pattern} state={state} />
        {DOT_INDICES.map((dotIndex) => {
          const { row, column } = getDotPosition(dotIndex);
          return (
            <Touchable
              key={dotIndex}
              aria-label={formatDotLabel(dotIndex, pattern)}
              disabled={state === 'disabled'}
              onPress={() => selectDot(dotIndex)}
              style={[styles.cell, { top: row * CELL_SIZE, left: column * CELL_SIZE }]}
            />
          );
        })}
      </View>
      <TwoColumnGrid>
        <Button variant="secondary" label="Clear" disabled={isEmpty} onPress={clearPattern} />
        <Button label="Submit" disabled={isEmpty} onPress={submitPattern} />
      </TwoColumnGrid>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  cell: { position: 'absolute', width: CELL_SIZE, height: CELL_SIZE },
});
