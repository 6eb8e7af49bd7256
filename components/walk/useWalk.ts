import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { useHaptics } from '@/components/app/useHaptics';
import { useMotion } from '@/components/capture/useMotion';
import { WalkInProgress, type WalkStatus } from '@/lib/survey/walk/capture/walkInProgress';
import type { Sighting } from '@/lib/survey/walk/track/sightTarget';
import type { WalkFindings } from '@/lib/survey/walk/track/walkJob';
import type { FrameReport } from '@/types/camera';
import type { Size, Vector3 } from '@/types/geometry';
import type { HapticCue } from '@/types/services';
import type { WalkProblem } from './walkProblems';

/** What moves with every frame, and so is drawn without rendering the screen again. */
export interface Viewfinder {
  up: Vector3;
  lock: { sighting: Sighting; frame: Size } | null;
}

export interface LiveWalk {
  walk: WalkInProgress;
  status: WalkStatus;
  viewfinder: SharedValue<Viewfinder>;
  problem: WalkProblem | null;
  /** Ends the attempt, for a reason found outside it. */
  fail: (problem: WalkProblem) => void;
  takeReport: (report: FrameReport<WalkFindings>) => void;
  tap: () => void;
  readNow: () => void;
}

/** A walking golfer watches the green, so a warning is felt while there is time to act on it. */
function cueFor(before: WalkStatus, after: WalkStatus): HapticCue | null {
  if (after.step !== before.step) return 'success';
  if (after.warning && !before.warning && after.step !== 'mark') return 'failure';
  return after.isLocked && !before.isLocked ? 'tick' : null;
}

/** Feeds the sensors, the camera's reports and the golfer's taps to one attempt at a walk. */
export function useWalk(): LiveWalk {
  const playHaptic = useHaptics();
  const [walk] = useState(() => new WalkInProgress());
  const [status, setStatus] = useState(walk.status);
  const [failure, fail] = useState<WalkProblem | null>(null);
  const viewfinder = useSharedValue<Viewfinder>({ up: [0, 0, 1], lock: null });

  /** Acts on the walk, and renders the screen again only if its status has changed. */
  function drive(act: () => void): void {
    const before = walk.status;
    act();
    const after = walk.status;
    if (shallowEqual(before, after)) return;
    setStatus(after);
    const cue = cueFor(before, after);
    if (cue) playHaptic(cue);
  }

  const motion = useMotion({
    onSample: (sample) => drive(() => walk.takeSample(sample)),
    isMidCapture: status.step !== 'mark',
    isFinished: status.outcome !== null || failure !== null,
  });

  function takeReport(report: FrameReport<WalkFindings>): void {
    drive(() => walk.takeReport(report));
    const { handling, sighting } = walk;
    if (handling)
      viewfinder.set({ up: handling.up, lock: sighting && { sighting, frame: report.frame } });
  }

  return {
    walk,
    status,
    viewfinder,
    problem: failure ?? (status.outcome?.ok === false ? status.outcome.problem : motion.problem),
    fail,
    takeReport,
    tap: () => drive(() => walk.tap()),
    readNow: () => drive(() => walk.readNow()),
  };
}
