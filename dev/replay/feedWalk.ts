import type { WalkInProgress } from '@/lib/survey/walk/capture/walkInProgress';
import type { Work } from '@/lib/survey/walk/solve/work';
import { walkJob } from '@/lib/survey/walk/track/walkJob';
import type { Listeners } from './play';

/** Listeners that do what the walk's screen and the camera's thread do on a phone. */
export function feedWalk(walk: WalkInProgress): Required<Listeners> {
  let tracker: ReturnType<typeof walkJob.start> | undefined;
  return {
    onSample: (sample) => walk.takeSample(sample),
    onTap: () => walk.tap(),
    onFrame: (frame) => {
      const { width, height, timeS, intrinsics } = frame;
      tracker ??= walkJob.start(frame);
      const findings = walkJob.step(tracker, frame);
      walk.takeReport({ frame: { width, height, timeS, intrinsics }, findings });
    },
  };
}

/** Runs work to its end, with no pauses. */
export function finishWork<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
