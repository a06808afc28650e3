import { useScaledWidth } from './useScaledWidth';

/** Side-by-side layouts need this window width, in points divided by the font scale. */
const MIN_SCALED_WIDTH = 300;

/** Returns whether text is so large for the window that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH;
}
