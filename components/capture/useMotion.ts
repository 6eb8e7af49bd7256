import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/components/app/services';
import type { MotionSample } from '@/types/motion';
import { startMotion, type SensorProblem } from './startMotion';
import { useIsInView } from './useIsInView';

export type MotionProblem = SensorProblem | 'interrupted';

interface Options {
  /** Called up to 200 times a second, so it should set state only when a step changes. */
  onSample: (sample: MotionSample) => void;
  /** True while a gap in the samples would spoil a measurement. Otherwise they simply resume. */
  isMidCapture?: boolean;
  /** True once the capture has ended, well or badly, which turns the sensors off. */
  isFinished?: boolean;
}

interface Motion {
  /** The sensors stay off from a problem until `retry`. */
  problem: MotionProblem | null;
  retry: () => void;
}

/** Runs the motion sensors while the calling screen is in view. */
export function useMotion({ onSample, isMidCapture = false, isFinished = false }: Options): Motion {
  const { motion } = useServices();
  const isInView = useIsInView();
  const [problem, setProblem] = useState<MotionProblem | null>(null);
  const takeSample = useEffectEvent(onSample);
  const isWanted = !isFinished && problem === null;

  if (isWanted && isMidCapture && !isInView) setProblem('interrupted');

  useEffect(() => {
    if (!isWanted || !isInView) return;
    return startMotion(motion, (sample) => takeSample(sample), setProblem);
  }, [isInView, isWanted, motion]);

  const retry = useCallback(() => setProblem(null), []);
  return { problem, retry };
}
