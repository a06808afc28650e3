import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale, a measure of how much text fits a line. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
