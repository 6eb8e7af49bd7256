import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import {
  Easing,
  Extrapolation,
  interpolate,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { useHaptics } from '@/components/app/useHaptics';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import type { PathPoint } from '@/types/read';

const ADDRESS_S = 0.6;
const DROP_S = 0.25;

/** After the drop, the ball goes back to where it lies. */
const RETURN_S = 1;

interface RollingBall {
  /** Metres in the putt's frame. The scale falls from 1 to 0 as the ball drops. */
  ball: DerivedValue<{ x: number; y: number; scale: number }>;
  /** Null with reduced motion, when the ball stays where it lies. */
  rollAgain: (() => void) | null;
}

/** Rolls the ball along `path` at its simulated pace, with a haptic as it drops. */
export function useRollingBall(path: PathPoint[]): RollingBall {
  const isMotionReduced = useIsMotionReduced();
  const playHaptic = useHaptics();
  const timeS = useSharedValue(0);
  const dropTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const rollS = path[path.length - 1].timeS;

  const stop = useCallback(() => {
    clearTimeout(dropTimer.current);
    timeS.set(-ADDRESS_S);
  }, [timeS]);

  const roll = useCallback(() => {
    stop();
    const duration = 1000 * (ADDRESS_S + rollS + RETURN_S);
    timeS.set(withTiming(rollS + RETURN_S, { duration, easing: Easing.linear }));
    dropTimer.current = setTimeout(() => playHaptic('success'), 1000 * (ADDRESS_S + rollS));
  }, [playHaptic, rollS, stop, timeS]);

  useFocusEffect(
    useCallback(() => {
      if (!isMotionReduced) roll();
      return stop;
    }, [isMotionReduced, roll, stop]),
  );

  const timesS = path.map((point) => point.timeS);
  const acrossM = path.map((point) => point.x);
  const alongM = path.map((point) => point.y);
  const ball = useDerivedValue(() => {
    const nowS = timeS.get() < rollS + RETURN_S ? timeS.get() : 0;
    return {
      x: interpolate(nowS, timesS, acrossM, Extrapolation.CLAMP),
      y: interpolate(nowS, timesS, alongM, Extrapolation.CLAMP),
      scale: interpolate(nowS, [rollS, rollS + DROP_S], [1, 0], Extrapolation.CLAMP),
    };
  });

  return { ball, rollAgain: isMotionReduced ? null : roll };
}
