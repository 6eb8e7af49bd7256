import { useState } from 'react';
import { useHaptics } from '@/components/app/useHaptics';
import { useMotion, type MotionProblem } from '@/components/capture/useMotion';
import { LevelCapture, type LevelProblem, type LevelState } from '@/lib/survey/level/capture';
import { calibrationChanged } from '@/store/calibration';
import { useAppDispatch } from '@/store/hooks';
import type { LevelCalibration } from '@/types/calibration';

interface LiveLevelCapture {
  state: LevelState;
  problem: LevelProblem | MotionProblem | null;
  tap: () => void;
  /** Starts again, with a calibration if given null. */
  restart: (calibration: LevelCalibration | null) => void;
}

/** Feeds the sensors to a level capture, plays a haptic for each rest, and stores a new calibration. */
export function useLevelCapture(firstCalibration: LevelCalibration | null): LiveLevelCapture {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [capture, setCapture] = useState(() => new LevelCapture(firstCalibration));
  const [state, setState] = useState(capture.state);
  const { outcome, phone, restCount } = state;

  function drive(act: () => void): void {
    const before = capture.state;
    act();
    const after = capture.state;
    if (after === before) return;
    setState(after);
    if (after.phone === 'taken' && after.outcome?.ok !== false) playHaptic('success');
    if (after.calibration !== before.calibration) {
      dispatch(calibrationChanged({ level: after.calibration }));
    }
  }

  const motion = useMotion({
    onSample: (sample) => drive(() => capture.takeSample(sample)),
    isMidCapture: restCount > 0 || phone === 'awaited',
    isFinished: outcome !== null,
  });

  function restart(nextCalibration: LevelCalibration | null): void {
    const next = new LevelCapture(nextCalibration);
    setCapture(next);
    setState(next.state);
    motion.retry();
  }

  const problem = outcome?.ok === false ? outcome.problem : motion.problem;
  return { state, problem, tap: () => drive(() => capture.tap()), restart };
}
