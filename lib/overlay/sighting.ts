/**
 * Keeps track of where a putt lies in the live view, from frames, motion samples and taps.
 *
 *   searching            looks for a ball and a cup that fit the putt, as do the next three
 *   noCup                sees only a ball, so a tap is taken for the cup
 *   misfit               what it saw, or was shown, can't be this putt
 *   lost                 the golfer moved off, or looked away for too long
 *   needsBall, needsCup  the golfer is pointing them out
 *   held                 the line can be drawn
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { dot, normalise } from '@/lib/maths/vector';
import { HeldPhone } from '@/lib/motion/heldPhone';
import { fitHomography } from '@/lib/vision/homography';
import { lensOf, pixelToRay } from '@/lib/vision/lens';
import { viewToFrame } from '@/lib/vision/preview';
import type { Calibration } from '@/types/calibration';
import type { FrameReport } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { Mark, sightOf, type TurfView } from './mark';
import type { OverlayFindings } from './overlayJob';
import { bestPair, misfitOf, placePutt, unmeasured, type KnownPutt, type Sight } from './placePutt';
import type { PuttView } from './project';

/** A step passes this, and a sweep of the arm does not. */
const STEPPING_SURGE_MPS = 0.2;
const STILL_SURGE_MPS = STEPPING_SURGE_MPS / 2;

/** Enough for a quick turn. Over longer, the hand strays by more than the aim can afford. */
const LONGEST_CARRY_S = 2;

/** A search goes on this long before it says what is wrong, so that its advice does not flicker. */
const PATIENCE_S = 1.5;

/** What the golfer points out, or is already held, gets more leeway than what a search turns up. */
const MOST_MISFIT = 1.5;

/** A touch further than this from both ball and cup is a stray finger, not a correction. */
const CORRECTION_COSINE = Math.cos(10 * RAD_PER_DEG);

export type SightingStage =
  'searching' | 'noCup' | 'misfit' | 'lost' | 'needsBall' | 'needsCup' | 'held';

/** What the latest frame shows. */
interface Scene extends TurfView {
  frameSize: Size;
  balls: Sight[];
  cups: Sight[];
}

export class Sighting {
  stage: SightingStage = 'searching';

  private readonly phone: HeldPhone;
  private scene: Scene | null = null;
  private ball: Mark | null = null;
  private cup: Mark | null = null;
  private nowS = 0;
  /** When a frame last vouched for both marks. */
  private vouchedAtS = 0;
  private advice: { stage: SightingStage; sinceS: number } | null = null;

  constructor(
    private readonly putt: KnownPutt,
    private readonly calibration: Calibration,
  ) {
    this.phone = new HeldPhone(calibration);
  }

  /** Where to draw the putt now. Null unless it is held. */
  get view(): PuttView | null {
    const { ball, cup, scene } = this;
    const placement = ball && cup && placePutt(this.putt, ball.sight, cup.sight, this.phone.up);
    return placement && scene && { placement, lens: scene.lens, frameSize: scene.frameSize };
  }

  takeSample(sample: MotionSample): void {
    this.phone.take(sample);
    this.nowS = sample.timeS;
    if (!this.ball) return;
    const isInPlainSight = this.ball.keptBy === 'disc' && this.cup?.keptBy === 'disc';
    const isStepping = this.phone.surgeMps > STEPPING_SURGE_MPS;
    const isStale = this.stage === 'held' && this.nowS - this.vouchedAtS > LONGEST_CARRY_S;
    if (isStale || (isStepping && !isInPlainSight)) this.restart('lost');
  }

  takeReport({ frame, findings }: FrameReport<OverlayFindings>): void {
    if (!this.phone.isKnown) return;
    const lens = lensOf(frame, this.calibration.walk?.camera);
    const scene: Scene = {
      frameSize: frame,
      lens,
      homography: fitHomography(findings.turf.pairs),
      isNewAnchor: findings.turf.isNewAnchor,
      balls: findings.balls.map((disc) => sightOf(disc, lens)),
      cups: findings.cups.map((disc) => sightOf(disc, lens)),
    };
    this.scene = scene;

    if (this.ball && this.cup) this.followBoth(this.ball, this.cup, scene);
    else if (this.ball) this.ball.follow(scene, scene.balls);
    else if (this.stage !== 'needsBall') this.search(scene);
  }

  /** The golfer points out the ball and then the cup. Once both are held, a tap moves the nearer. */
  tap(point: Point, preview: Size): void {
    const { ball, cup, scene } = this;
    if (!scene) return;
    const ray = pixelToRay(viewToFrame(point, scene.frameSize, preview), scene.lens);
    const tapped = new Mark(this.phone, unmeasured(normalise(ray)), scene);
    if (ball && cup) this.correct(tapped, ball, cup);
    else if (ball) this.hold(ball, tapped);
    else this.takeFirstTap(tapped, scene);
  }

  restart(stage: 'searching' | 'needsBall' | 'misfit' | 'lost'): void {
    this.stage = stage;
    this.ball = null;
    this.cup = null;
    this.advice = null;
  }

  private couldBe(ball: Sight, cup: Sight): boolean {
    return misfitOf(this.putt, ball, cup, this.phone.up) < MOST_MISFIT;
  }

  private hold(ball: Mark, cup: Mark): void {
    if (!this.couldBe(ball.sight, cup.sight)) return this.restart('misfit');
    this.stage = 'held';
    this.ball = ball;
    this.cup = cup;
    this.vouchedAtS = this.nowS;
  }

  private followBoth(ball: Mark, cup: Mark, scene: Scene): void {
    const [lastBall, lastCup] = [unmeasured(ball.sight.ray), unmeasured(cup.sight.ray)];
    const likelyBalls = scene.balls.filter((sight) => this.couldBe(sight, lastCup));
    const likelyCups = scene.cups.filter((sight) => this.couldBe(lastBall, sight));
    ball.follow(scene, likelyBalls);
    cup.follow(scene, likelyCups);
    if (ball.keptBy !== 'gyroscope' && cup.keptBy !== 'gyroscope') this.vouchedAtS = this.nowS;
    if (!this.view) this.restart('lost');
  }

  private correct(tapped: Mark, ball: Mark, cup: Mark): void {
    const [toBall, toCup] = [ball, cup].map(({ sight }) => dot(sight.ray, tapped.sight.ray));
    if (Math.max(toBall, toCup) < CORRECTION_COSINE) return;
    if (toBall > toCup) this.hold(tapped, cup);
    else this.hold(ball, tapped);
  }

  private takeFirstTap(tapped: Mark, scene: Scene): void {
    const pair = bestPair(this.putt, scene.balls, [tapped.sight], this.phone.up);
    if (pair && this.stage === 'noCup') {
      this.hold(new Mark(this.phone, pair.ball, scene), tapped);
    } else {
      this.ball = tapped;
      this.stage = 'needsCup';
    }
  }

  private search(scene: Scene): void {
    const { phone, stage } = this;
    if (scene.balls.length === 0 || phone.surgeMps > STILL_SURGE_MPS) {
      return this.advise(stage === 'noCup' ? 'searching' : stage);
    }
    const pair = bestPair(this.putt, scene.balls, scene.cups, phone.up);
    if (pair) this.hold(new Mark(phone, pair.ball, scene), new Mark(phone, pair.cup, scene));
    else this.advise(scene.cups.length > 0 || stage === 'misfit' ? 'misfit' : 'noCup');
  }

  private advise(stage: SightingStage): void {
    if (this.advice?.stage !== stage) this.advice = { stage, sinceS: this.nowS };
    if (this.nowS - this.advice.sinceS > PATIENCE_S) this.stage = stage;
  }
}
