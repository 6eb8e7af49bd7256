import { useHaptics } from '@/components/app/useHaptics';
import { useAppDispatch } from '@/store/hooks';
import { roundChanged, type CardChange } from '@/store/roundActions';

/** Returns a function that changes the round, with a tick for a golfer who isn't looking. */
export function useRoundChange(roundId: string): (change: CardChange) => void {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  return (change) => {
    dispatch(roundChanged(roundId, change));
    playHaptic('tick');
  };
}
