import { useIsFocused } from 'expo-router';
import { useIsForeground } from '@/components/app/useIsForeground';

/** True while the calling screen is the top one and the app is in the foreground. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
