/**
 * One speed roll, from the first frame to its outcome. It starts and stops by itself, because the
 * golfer's free hand is rolling the ball. Times are on the camera's clock.
 */
import { add } from '@/lib/maths/vector';
import { lensOf } from '@/lib/vision/lens';
import type { FrameInfo, FrameReport } from '@/types/camera';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { BallPaths } from './BallPaths';
import { measureRoll } from './measureRoll';
import type { RollOutcome, RollProblem } from './roll';
import type { RollFindings } from './rollJob';
import { hasKnocked, isAtEdge, untilRest } from './runEnd';
import { fromRelease, hasSetOff, isReadyToRoll } from './runStart';
import { latestOf, type Sighting } from './sighting';

/** How much of the past is kept while waiting: enough to hold a release that was hidden. */
const MEMORY_S = 1.5;
/** Long enough to prop the phone up and take a ball from a pocket. */
const LONGEST_WAIT_S = 20;
/** A little longer than the frame job looks for a ball, so that its word on a cup comes first. */
const LONGEST_UNSEEN_S = 0.6;
/** Fifteen feet takes 8 s on the fastest green, rolled down 3%. */
const LONGEST_ROLL_S = 10;

export type RollStage = 'unsteady' | 'looking' | 'ready' | 'rolling';

export interface RollProgress {
  stage: RollStage;
  /** The ball's run so far, or just the ball while it rests, in the latest frame's pixels. */
  track: Sighting[];
  outcome: RollOutcome | null;
}

interface Rolling {
  ballId: number;
  sinceS: number;
  forceSumMps2: Vector3;
}

export class RollCapture {
  progress: RollProgress = { stage: 'looking', track: [], outcome: null };
  private readonly paths = new BallPaths();
  private rolling: Rolling | null = null;
  private waitingSinceS: number | null = null;

  constructor(private readonly walkedFocalLengthInWidths: number | null = null) {}

  addSample({ forceMps2 }: MotionSample): void {
    if (this.rolling) this.rolling.forceSumMps2 = add(this.rolling.forceSumMps2, forceMps2);
  }

  addReport(report: FrameReport<RollFindings>): void {
    if (this.progress.outcome) return;
    const turf = this.paths.add(report);
    if (!this.rolling) this.wait(report.frame, turf);
    else if (turf === 'lost') this.refuse({ cause: 'phoneMoved' });
    else if (report.findings.holedIds.includes(this.rolling.ballId))
      this.refuse({ cause: 'holed' });
    else this.watchRoll(report.frame, this.rolling);
  }

  private wait(frame: FrameInfo, turf: 'held' | 'missed' | 'lost'): void {
    const { timeS } = frame;
    if (turf === 'held') this.watchForRoll(frame);
    if (turf === 'lost' && this.waitingSinceS !== null) this.show('unsteady', []);

    const { stage } = this.progress;
    if (this.waitingSinceS === null || stage === 'ready') this.waitingSinceS = timeS;
    if (stage !== 'rolling' && timeS - this.waitingSinceS > LONGEST_WAIT_S) {
      this.refuse({ cause: stage === 'unsteady' ? 'phoneMoved' : 'noBall' });
    }
  }

  private watchForRoll(frame: FrameInfo): void {
    this.paths.forgetBefore(frame.timeS - MEMORY_S);
    const focalLengthPx = lensOf(frame).fy;
    const paths = [...this.paths.byId.values()];
    for (const [ballId, path] of this.paths.byId) {
      if (!hasSetOff(path, focalLengthPx)) continue;
      this.paths.byId.set(ballId, fromRelease(path, paths));
      this.rolling = { ballId, sinceS: frame.timeS, forceSumMps2: [0, 0, 0] };
      return this.watchRoll(frame, this.rolling);
    }
    const [nearest] = paths
      .filter((path) => isReadyToRoll(path, frame.timeS, focalLengthPx))
      .map(latestOf)
      .sort((a, b) => b.radiusPx - a.radiusPx);
    if (nearest) this.show('ready', this.paths.inLatestView([nearest]));
    else this.show('looking', []);
  }

  private watchRoll(frame: FrameInfo, rolling: Rolling): void {
    const run = this.paths.byId.get(rolling.ballId) ?? [];
    const track = this.paths.inLatestView(run);
    this.show('rolling', track);

    const others = [...this.paths.byId.values()].filter((path) => path !== run);
    if (others.some((other) => hasKnocked(run, other))) return this.refuse({ cause: 'hitBall' });
    if (frame.timeS - latestOf(run).timeS > LONGEST_UNSEEN_S) {
      return this.refuse({ cause: isAtEdge(latestOf(track), frame) ? 'leftView' : 'lostSight' });
    }
    if (frame.timeS - rolling.sinceS > LONGEST_ROLL_S) {
      return this.refuse({ cause: 'impossibleSpeed' });
    }
    const wholeRun = untilRest(run);
    if (wholeRun) this.measure(wholeRun, frame, rolling);
  }

  /** The mean force is gravity as the phone's typical view had it, so the run is measured in that. */
  private measure(run: Sighting[], frame: FrameInfo, { sinceS, forceSumMps2 }: Rolling): void {
    const centre = { x: frame.width / 2, y: frame.height / 2 };
    const outcome = measureRoll(this.paths.inTypicalView(run, centre, sinceS), {
      frame,
      forceMps2: forceSumMps2,
      walkedFocalLengthInWidths: this.walkedFocalLengthInWidths,
    });
    this.progress = { ...this.progress, outcome };
  }

  private show(stage: RollStage, track: Sighting[]): void {
    this.progress = { stage, track, outcome: null };
  }

  private refuse(problem: RollProblem): void {
    this.progress = { ...this.progress, outcome: { ok: false, problem } };
  }
}
