import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

/** On a shorter screen, a footer that held the tries would cover the aim. */
const LEAST_SCREEN_HEIGHT = 700;

/** Whether the tries stay under the thumb. Otherwise they follow the read down the page. */
export function useTriesFitFooter(): boolean {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return height >= LEAST_SCREEN_HEIGHT && !hasLargeText;
}
