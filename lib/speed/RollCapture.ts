/**
 * One speed roll, from the first frame to its outcome. It starts and stops by itself, because the
 * golfer's free hand is rolling the ball. Times are on the camera's clock.
 */
import { add } from '@/lib/maths/vector';
import { lensOf } from '@/lib/vision/lens';
import type { WalkCamera } from '@/types/calibration';
import type { FrameInfo, FrameReport } from '@/types/camera';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { BallPaths, type TurfHold } from './BallPaths';
import { measureRoll } from './measureRoll';
import type { RollOutcome, RollProblem } from './roll';
import type { RollFindings } from './rollJob';
import { RollWait, type WaitStage } from './RollWait';
import { hasKnocked, isAtEdge, untilRest } from './runEnd';
import { fromRelease, hasSetOff, nearestBall } from './runStart';
import { latestOf, type Sighting } from './sighting';

/** How much of the past is kept while waiting: enough to hold a release that was hidden. */
const MEMORY_S = 1.5;
/** A little longer than the frame job looks for a ball, so that its word on a cup comes first. */
const LONGEST_UNSEEN_S = 0.6;
/** Fifteen feet takes 8 s on the fastest green, rolled downhill. */
const LONGEST_ROLL_S = 10;

export type RollStage = WaitStage | 'rolling';

interface Rolling {
  ballId: number;
  sinceS: number;
  forceSumMps2: Vector3;
}

export class RollCapture {
  /** The ball's run so far, or just the ball while it rests, in the latest frame's pixels. */
  track: Sighting[] = [];
  outcome: RollOutcome | null = null;

  private readonly paths = new BallPaths();
  private wait = new RollWait();
  private rolling: Rolling | null = null;

  constructor(private readonly walkCamera?: WalkCamera) {}

  get stage(): RollStage {
    return this.rolling ? 'rolling' : this.wait.stage;
  }

  addSample(sample: MotionSample): void {
    if (this.rolling) this.rolling.forceSumMps2 = add(this.rolling.forceSumMps2, sample.forceMps2);
    else this.wait.addSample(sample);
  }

  addReport(report: FrameReport<RollFindings>): void {
    if (this.outcome) return;
    const turf = this.paths.add(report);
    if (this.rolling) this.watchRoll(report, this.rolling);
    else this.watchForRoll(report.frame, turf);
  }

  private watchForRoll(frame: FrameInfo, turf: TurfHold): void {
    this.paths.forgetBefore(frame.timeS - MEMORY_S);
    const focalLengthPx = lensOf(frame, this.walkCamera).fy;
    const paths = [...this.paths.byId.values()];
    for (const [ballId, path] of this.paths.byId) {
      if (!hasSetOff(path, focalLengthPx)) continue;
      this.paths.byId.set(ballId, fromRelease(path, paths));
      this.rolling = { ballId, sinceS: frame.timeS, forceSumMps2: [0, 0, 0] };
      return;
    }
    const ball = nearestBall(paths, frame.timeS, focalLengthPx);
    this.track = ball ? this.paths.inLatestView([ball]) : [];
    this.wait.addFrame(frame.timeS, turf, ball !== undefined);
    if (this.wait.problem) this.outcome = { ok: false, problem: this.wait.problem };
  }

  private watchRoll(report: FrameReport<RollFindings>, rolling: Rolling): void {
    const run = this.paths.byId.get(rolling.ballId);
    if (!run) {
      // It went with the turf.
      this.outcome = { ok: false, problem: { cause: 'phoneMoved' } };
      return;
    }
    this.track = this.paths.inLatestView(run);
    const problem = this.findProblem(report, run, rolling);
    const wholeRun = untilRest(run);
    if (problem) this.outcome = { ok: false, problem };
    else if (wholeRun) this.finish(wholeRun, report.frame, rolling);
  }

  private findProblem(
    { frame, findings }: FrameReport<RollFindings>,
    run: Sighting[],
    { ballId, sinceS }: Rolling,
  ): RollProblem | null {
    if (findings.holedIds.includes(ballId)) return { cause: 'holed' };
    const others = [...this.paths.byId.values()].filter((path) => path !== run);
    if (others.some((other) => hasKnocked(run, other))) return { cause: 'hitBall' };
    if (frame.timeS - latestOf(run).timeS > LONGEST_UNSEEN_S) {
      return { cause: isAtEdge(latestOf(this.track), frame) ? 'leftView' : 'lostSight' };
    }
    return frame.timeS - sinceS > LONGEST_ROLL_S ? { cause: 'impossibleSpeed' } : null;
  }

  /** The mean force is gravity as the phone's typical view had it, so the run is measured in that. */
  private finish(run: Sighting[], frame: FrameInfo, rolling: Rolling): void {
    const centre = { x: frame.width / 2, y: frame.height / 2 };
    this.outcome = measureRoll(this.paths.inTypicalView(run, centre, rolling.sinceS), {
      frame,
      up: rolling.forceSumMps2,
      walkCamera: this.walkCamera,
    });
    if (!this.outcome) this.waitAgain();
  }

  private waitAgain(): void {
    this.rolling = null;
    this.wait = new RollWait();
    this.paths.forgetBefore(Infinity);
  }
}
