import { useHaptics } from '@/components/app/useHaptics';
import { showToast } from '@/components/ui/toast';
import { roundStimpFt } from '@/lib/speed/stimp';
import { useAppDispatch } from '@/store/hooks';
import { speedChosen, speedSaved, type NewSpeed } from '@/store/speed';

interface SetSpeed {
  save: (speed: NewSpeed) => void;
  reuse: (stimpFt: number) => void;
}

/** Sets the green speed, and tells the golfer that it is set. */
export function useSetSpeed(): SetSpeed {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();

  function confirm(stimpFt: number): void {
    playHaptic('tick');
    showToast('success', `Green speed set to ${roundStimpFt(stimpFt)} ft`);
  }

  return {
    save: (speed) => {
      dispatch(speedSaved(speed));
      confirm(speed.stimpFt);
    },
    reuse: (stimpFt) => {
      dispatch(speedChosen(stimpFt));
      confirm(stimpFt);
    },
  };
}
