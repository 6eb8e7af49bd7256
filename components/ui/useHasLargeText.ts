import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True where things that sit side by side should stack, or give up their decoration. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
