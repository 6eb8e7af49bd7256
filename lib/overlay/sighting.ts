/**
 * Keeps track of where a putt lies in the live view, from frames, motion samples and taps.
 *
 *   searching            looks for the one ball and cup that fit the putt
 *   lost                 the same, after the golfer moved off or looked away for too long
 *   noCup                has a ball, found or tapped, and waits to find its cup or to be shown it
 *   several              more than one ball or cup fits, so it waits to be shown
 *   misfit               what it was shown can't be this putt, so it waits to be shown again
 *   needsBall, needsCup  the golfer asked to point out both, so it takes neither by itself
 *   held                 the line can be drawn
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { dot, normalise } from '@/lib/maths/vector';
import { HeldPhone } from '@/lib/motion/heldPhone';
import { fitHomography } from '@/lib/vision/homography';
import { lensOf, pixelToRay, rayToPixel } from '@/lib/vision/lens';
import { frameToView, viewToFrame } from '@/lib/vision/preview';
import type { Calibration } from '@/types/calibration';
import type { FrameReport } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { Mark, sightOf, type TurfView } from './mark';
import type { OverlayFindings } from './overlayJob';
import {
  fittingPairs,
  misfitOf,
  placePutt,
  unmeasured,
  type KnownPutt,
  type Sight,
} from './placePutt';
import type { PuttView } from './project';

/** A step passes this, and a sweep of the arm does not. */
const STEPPING_SURGE_MPS = 0.2;
const STILL_SURGE_MPS = STEPPING_SURGE_MPS / 2;

/** Enough for a quick turn. Over longer, the hand strays by more than the aim can afford. */
const LONGEST_CARRY_S = 2;

/** With a ball in view, the search for its cup goes on this long before the golfer is asked. */
const PATIENCE_S = 1.5;

/** What the golfer points out, or is already held, gets more leeway than what a search turns up. */
const MOST_MISFIT = 1.5;

/** A touch further than this from both ball and cup is a stray finger, not a correction. */
const CORRECTION_COSINE = Math.cos(4 * RAD_PER_DEG);

export type SightingStage =
  'searching' | 'noCup' | 'several' | 'misfit' | 'lost' | 'needsBall' | 'needsCup' | 'held';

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
  /** When a frame last vouched for every mark. */
  private vouchedAtS = 0;
  private loneBallSinceS: number | null = null;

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

  /** Where the preview shows the ball that was taken. */
  ballPlace(preview: Size): Point | null {
    const { ball, scene } = this;
    const pixel = ball && scene && rayToPixel(ball.sight.ray, scene.lens);
    return pixel && scene && frameToView(pixel, scene.frameSize, preview);
  }

  takeSample(sample: MotionSample): void {
    this.phone.take(sample);
    this.nowS = sample.timeS;
    if (!this.ball) return;
    const isInPlainSight = this.marks.every((mark) => mark.keptBy === 'disc');
    const isStepping = this.phone.surgeMps > STEPPING_SURGE_MPS;
    const isStale = this.nowS - this.vouchedAtS > LONGEST_CARRY_S;
    if (isStale || (isStepping && !isInPlainSight)) {
      this.restart(this.stage === 'needsCup' ? 'needsBall' : 'lost');
    }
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
    else this.ball?.follow(scene, scene.balls);
    if (this.marks.every((mark) => mark.keptBy !== 'gyroscope')) this.vouchedAtS = this.nowS;

    const { stage } = this;
    if (stage === 'held' && this.pairsIn(scene).length > 1) this.restart('several');
    else if (stage === 'searching' || stage === 'lost' || stage === 'noCup') this.search(scene);
  }

  /** The golfer points out the ball and then the cup. Once both are held, a tap may correct one. */
  tap(point: Point, preview: Size): void {
    const { ball, cup, scene } = this;
    if (!scene) return;
    const ray = pixelToRay(viewToFrame(point, scene.frameSize, preview), scene.lens);
    const tapped = new Mark(this.phone, unmeasured(normalise(ray)), scene);
    if (ball && cup) this.correct(tapped, ball, cup, scene);
    else if (ball && (ball.isPointedOut || this.isBeyond(tapped, ball))) this.hold(ball, tapped);
    else this.takeBall(tapped);
  }

  restart(stage: Exclude<SightingStage, 'noCup' | 'needsCup' | 'held'>): void {
    this.stage = stage;
    this.ball = null;
    this.cup = null;
    this.loneBallSinceS = null;
  }

  private get marks(): Mark[] {
    return [this.ball, this.cup].filter((mark) => mark !== null);
  }

  private couldBe(ball: Sight, cup: Sight): boolean {
    return misfitOf(this.putt, ball, cup, this.phone.up) < MOST_MISFIT;
  }

  private isBeyond(tapped: Mark, { sight }: Mark): boolean {
    const { up } = this.phone;
    return dot(tapped.sight.ray, up) > dot(sight.ray, up) && !tapped.isOnOneOf([sight]);
  }

  /** What the golfer pointed out stands in for all of its kind. */
  private pairsIn(scene: Scene): { ball: Sight; cup: Sight }[] {
    const balls = this.ball?.isPointedOut ? [this.ball.sight] : scene.balls;
    const cups = this.cup?.isPointedOut ? [this.cup.sight] : scene.cups;
    return fittingPairs(this.putt, balls, cups, this.phone.up);
  }

  private takeBall(ball: Mark): void {
    this.stage = this.stage === 'needsBall' ? 'needsCup' : 'noCup';
    this.ball = ball;
    this.vouchedAtS = this.nowS;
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
    if (!this.view) this.restart('lost');
  }

  /** A tap takes another ball or cup. On bare turf, it only nudges a mark that the camera can't see. */
  private correct(tapped: Mark, ball: Mark, cup: Mark, scene: Scene): void {
    const nudges = ({ keptBy, sight }: Mark): boolean =>
      keptBy !== 'disc' && dot(sight.ray, tapped.sight.ray) > CORRECTION_COSINE;
    if (tapped.isOnOneOf(scene.balls) || nudges(ball)) this.hold(tapped, cup);
    else if (tapped.isOnOneOf(scene.cups) || nudges(cup)) this.hold(ball, tapped);
  }

  private search(scene: Scene): void {
    const { phone, ball } = this;
    const isStill = phone.surgeMps < STILL_SURGE_MPS;
    const hasLoneBall = isStill && scene.balls.length === 1;
    this.loneBallSinceS = hasLoneBall ? (this.loneBallSinceS ?? this.nowS) : null;
    if (!isStill) return;

    const markOf = (sight: Sight): Mark => new Mark(phone, sight, scene);
    const pairs = this.pairsIn(scene);
    const isOverdue = this.nowS - (this.loneBallSinceS ?? this.nowS) > PATIENCE_S;
    if (pairs.length === 1) {
      this.hold(ball?.isPointedOut ? ball : markOf(pairs[0].ball), markOf(pairs[0].cup));
    } else if (pairs.length > 1 && !ball?.isPointedOut) {
      this.restart('several');
    } else if (isOverdue && !ball) {
      this.takeBall(markOf(scene.balls[0]));
    }
  }
}
