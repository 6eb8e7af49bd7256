import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

const LEAST_ROOMY_HEIGHT = 700;

/** True where the map, the aim and a footer of keys can't all be on screen at once. */
export function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return height < LEAST_ROOMY_HEIGHT || hasLargeText;
}
