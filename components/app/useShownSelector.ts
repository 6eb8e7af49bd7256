import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';
import type { AppState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';

/**
 * Selects from the store only while the screen is in sight, and otherwise keeps what it last showed.
 * A tab stays mounted, so without this every tap of a round would render it again.
 */
export function useShownSelector<Value>(select: (state: AppState) => Value): Value {
  const store = useStore<AppState>();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(() => select(store.getState()));
  const latest = useAppSelector((state) => (isFocused ? select(state) : shown));
  if (latest !== shown) setShown(latest);
  return shown;
}
