import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useMotion } from '@/components/capture/useMotion';
import { Plumb } from '@/lib/plumb/plumb';
import { useAppSelector } from '@/store/hooks';

interface LivePlumb extends ReturnType<typeof useMotion> {
  /** Follows every sample. Null unless the phone is upright. */
  leanDeg: SharedValue<number | null>;
  isUpright: boolean;
  /** Always up to date, but its changes render nothing. */
  plumb: Omit<Plumb, 'take'>;
}

export function usePlumb(): LivePlumb {
  const calibration = useAppSelector((state) => state.calibration);
  const plumb = useMemo(() => new Plumb(calibration), [calibration]);
  const leanDeg = useSharedValue<number | null>(null);
  const [isUpright, setIsUpright] = useState(false);

  const motion = useMotion({
    onSample(sample) {
      plumb.take(sample);
      leanDeg.set(plumb.leanDeg);
      const isUprightNow = plumb.leanDeg !== null;
      if (isUprightNow !== isUpright) setIsUpright(isUprightNow);
    },
  });

  return { ...motion, leanDeg, isUpright, plumb };
}
