import { useWindowDimensions } from 'react-native';

const MAX_STANDARD_FONT_SCALE = 1.1;

/** Returns whether the system's text size needs a layout with fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_STANDARD_FONT_SCALE;
}
