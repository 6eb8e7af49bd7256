/**
 * One attempt at a walk. Motion samples, frame reports and taps go in, and its state says what to
 * show. It has no clock of its own: the latest sample tells the time.
 *
 *     mark --tap--> out --tap--> back --tap, or readNow--> an outcome
 */
import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';
import { dot } from '@/lib/maths/vector';
import type { FrameReport } from '@/types/camera';
import type { MotionSample } from '@/types/motion';
import type { Outcome } from '@/types/outcome';
import type { LengthProblem } from '../../lengthProblem';
import type { Sighting, Target } from '../track/sightTarget';
import type { WalkFindings } from '../track/walkJob';
import type { Walk } from '../walk';
import { advanceHandling, startHandling, type Handling } from './handling';
import { KeyFrames } from './keyFrames';
import { Trail } from './trail';
import { troubleOf, TroubleWatch, type Trouble } from './trouble';

export type WalkStep = 'mark' | 'out' | 'back';
export type CaptureFault = Trouble | LengthProblem | 'tooSlow';

/** The ring holds its lock for this long, so that it doesn't flicker. */
const LOCK_HOLD_S = 0.3;
/** A frame older than this no longer says what the camera sees. */
const STALE_FRAME_S = 0.5;
/** The frame at Mark was exposed before the tap, so this much of the motion before it is kept. */
const LEAD_IN_S = 1;
/** Twice what the longest putt takes, there and back. It bounds memory and the gyroscope's drift. */
const LONGEST_WALK_S = 180;
/** The trail is rough, so it refuses a length only this far past a limit. The survey has the last word. */
const TRAIL_SLACK = 1.15;

export function targetOf(step: WalkStep): Target {
  return step === 'out' ? 'cup' : 'ball';
}

/** The part of a walk's state that changes only now and then. */
export interface WalkStatus {
  step: WalkStep;
  /** Whether the ball or cup that this step ends at is in the ring. */
  isLocked: boolean;
  warning: Trouble | null;
  canTap: boolean;
  /** Once this is set, nothing changes any more. */
  outcome: Outcome<Walk, CaptureFault> | null;
}

export class WalkInProgress {
  handling: Handling | null = null;
  /** Where the ring has locked, in the latest frame that showed it. */
  sighting: Sighting | null = null;
  trail: Trail | null = null;

  private step: WalkStep = 'mark';
  private outcome: WalkStatus['outcome'] = null;
  private report: FrameReport<WalkFindings> | null = null;
  private readonly watch = new TroubleWatch();
  private readonly samples: MotionSample[] = [];
  private readonly keyFrames = new KeyFrames();
  private holeIndex = 0;
  private nowS = 0;
  private reportedAtS = -Infinity;
  private sightedAtS = 0;

  get status(): WalkStatus {
    return {
      step: this.step,
      isLocked: this.sighting !== null,
      warning: this.watch.warning,
      canTap: this.canTap,
      outcome: this.outcome,
    };
  }

  private get isCameraLive(): boolean {
    return this.nowS - this.reportedAtS < STALE_FRAME_S;
  }

  /** Done waits for half the way back, or for sight of the ball, since the trail may have strayed. */
  private get canTap(): boolean {
    if (!this.trail) return this.isCameraLive;
    return this.step === 'out' || this.trail.isHalfwayBack || this.sighting !== null;
  }

  takeSample(sample: MotionSample): void {
    if (this.outcome) return;
    const stepS = sample.timeS - this.nowS;
    this.nowS = sample.timeS;
    this.samples.push(sample);
    while (this.step === 'mark' && this.nowS - this.samples[0].timeS > LEAD_IN_S) {
      this.samples.shift();
    }
    this.handling = this.handling
      ? advanceHandling(this.handling, sample, stepS)
      : startHandling(sample);
    this.trail?.turn(dot(sample.rateRadPerS, this.handling.up) * stepS);
    this.watchForTrouble(this.handling, stepS);
  }

  takeReport(report: FrameReport<WalkFindings>): void {
    if (this.outcome || this.samples.length < 2) return;
    const isResized = this.report?.frame.width !== report.frame.width;
    if (isResized && this.step !== 'mark') return this.fail('lost');
    this.report = report;
    this.reportedAtS = this.nowS;
    this.keyFrames.add(report.findings, report.frame.timeS, this.nowS);
    this.trail?.advance(report);
    this.updateSighting(report.findings);
    if (this.trail && this.trail.fromMarkM > LONGEST_READ_M * TRAIL_SLACK) this.fail('tooLong');
  }

  /** Mark, Hole or Done, whichever is next. */
  tap(): void {
    if (this.outcome || !this.report || !this.canTap) return;
    if (!this.trail) this.mark(this.report);
    else if (this.step === 'out') this.hole(this.trail);
    else this.finish(this.report, true);
  }

  /** Ends the walk after Hole, without the way back. */
  readNow(): void {
    if (!this.outcome && this.report && this.step === 'back') this.finish(this.report, false);
  }

  private updateSighting(findings: WalkFindings): void {
    const sighting = findings[targetOf(this.step)];
    if (sighting) this.sightedAtS = this.nowS;
    if (sighting || this.nowS - this.sightedAtS > LOCK_HOLD_S) this.sighting = sighting;
  }

  private watchForTrouble(handling: Handling, stepS: number): void {
    const findings = this.report && this.isCameraLive ? this.report.findings : null;
    const speedMps = this.trail?.speedMps ?? 0;
    this.watch.advance(this.report && troubleOf(handling, speedMps, findings), stepS);
    if (this.step === 'mark') return;
    if (this.watch.fault) this.fail(this.watch.fault);
    else if (this.nowS - this.samples[0].timeS > LONGEST_WALK_S) this.fail('tooSlow');
  }

  private goTo(step: WalkStep): void {
    this.step = step;
    this.sighting = null;
  }

  private mark(report: FrameReport<WalkFindings>): void {
    this.keyFrames.keepLatest();
    this.trail = new Trail(report);
    this.goTo('out');
  }

  private hole(trail: Trail): void {
    const isTooShort = trail.fromMarkM < SHORTEST_READ_M / TRAIL_SLACK;
    if (isTooShort) return this.fail(this.watch.trouble ?? 'tooShort');
    this.holeIndex = this.keyFrames.keepLatest();
    trail.reachCup();
    this.goTo('back');
  }

  private finish({ frame }: FrameReport<WalkFindings>, hasWalkedBack: boolean): void {
    this.keyFrames.keepLatest();
    const { samples, holeIndex } = this;
    const walk = { frame, samples, keyFrames: this.keyFrames.kept, holeIndex, hasWalkedBack };
    this.outcome = { ok: true, value: walk };
  }

  private fail(problem: CaptureFault): void {
    this.outcome = { ok: false, problem };
  }
}
