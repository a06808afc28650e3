import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface StableHeightViewProps {
  /** While true, the view keeps the height that it had before, whatever `children` need. */
  isFrozen: boolean;
  children: ReactNode;
}

/** Lets an error take its room from scrolling content, so that no button around it moves. */
export function StableHeightView({ isFrozen, children }: StableHeightViewProps) {
  const [height, setHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) => !isFrozen && setHeight(nativeEvent.layout.height)}
      style={[styles.container, isFrozen && { height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
