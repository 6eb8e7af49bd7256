import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useMotion } from '@/components/capture/useMotion';
import { Plumb } from '@/lib/plumb/plumb';
import { useAppSelector } from '@/store/hooks';

interface LivePlumb extends ReturnType<typeof useMotion> {
  /** Follows every sample. This and the slope are null unless the phone is upright. */
  leanDeg: SharedValue<number | null>;
  /** Changes only by whole percent. Positive where the right side is low. */
  slopePct: number | null;
  /** For what is read once, and not drawn. */
  plumb: Pick<Plumb, 'leanDeg' | 'isCalibrated'>;
}

export function usePlumb(): LivePlumb {
  const calibration = useAppSelector((state) => state.calibration);
  const plumb = useMemo(() => new Plumb(calibration), [calibration]);
  const leanDeg = useSharedValue<number | null>(null);
  const [slopePct, setSlopePct] = useState<number | null>(null);

  const motion = useMotion({
    onSample(sample) {
      plumb.take(sample);
      leanDeg.set(plumb.leanDeg);
      if (plumb.slopePct !== slopePct) setSlopePct(plumb.slopePct);
    },
  });

  return { ...motion, leanDeg, slopePct, plumb };
}
