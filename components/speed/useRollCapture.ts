import { useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useHaptics } from '@/components/app/useHaptics';
import { useIsInView } from '@/components/capture/useIsInView';
import { useMotion, type MotionProblem } from '@/components/capture/useMotion';
import type { RollOutcome } from '@/lib/speed/roll';
import { RollCapture, type RollStage } from '@/lib/speed/RollCapture';
import type { RollFindings } from '@/lib/speed/rollJob';
import type { Sighting } from '@/lib/speed/sighting';
import { useAppSelector } from '@/store/hooks';
import type { FrameReport } from '@/types/camera';
import type { Size } from '@/types/geometry';

export interface LiveTrack {
  frame: Size;
  sightings: Sighting[];
}

interface LiveRoll {
  stage: RollStage;
  track: SharedValue<LiveTrack | null>;
  motionProblem: MotionProblem | null;
  takeReport: (report: FrameReport<RollFindings>) => void;
  restart: () => void;
}

/** Watches for one roll. Only a change of stage renders: the track goes straight to the drawing. */
export function useRollCapture(onOutcome: (outcome: RollOutcome) => void): LiveRoll {
  const walkCamera = useAppSelector((state) => state.calibration.walk?.camera);
  const playHaptic = useHaptics();
  const isInView = useIsInView();
  const capture = useRef<RollCapture>(null);
  const [stage, setStage] = useState<RollStage>('looking');
  const track = useSharedValue<LiveTrack | null>(null);
  const motion = useMotion({
    onSample: (sample) => capture.current?.addSample(sample),
    isMidCapture: stage === 'rolling',
  });

  // Time spent in another app must not count as time spent finding no ball.
  useEffect(() => {
    capture.current = null;
  }, [isInView]);

  function takeReport(report: FrameReport<RollFindings>): void {
    capture.current ??= new RollCapture(walkCamera);
    const roll = capture.current;
    if (roll.outcome) return;
    const wasReady = roll.stage === 'ready';
    roll.addReport(report);
    track.set({ frame: report.frame, sightings: roll.track });
    if (roll.stage !== stage) setStage(roll.stage);
    if (roll.stage === 'ready' && !wasReady) playHaptic('tick');
    if (roll.outcome) onOutcome(roll.outcome);
  }

  function restart(): void {
    capture.current = null;
    track.set(null);
    setStage('looking');
    motion.retry();
  }

  return { stage, track, motionProblem: motion.problem, takeReport, restart };
}
