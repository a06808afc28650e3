import { useWindowDimensions } from 'react-native';

/** Side-by-side layouts need this window width, in points divided by the font scale. */
const MIN_SCALED_WIDTH = 300;

/** Returns the window width divided by the font scale, a measure of how much text fits a line. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether text is so large for the window that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH;
}
