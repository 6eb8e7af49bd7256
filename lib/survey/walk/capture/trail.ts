/**
 * A rough path for the screen while the golfer walks: the picture's shifts, at a guessed height,
 * turned by the gyroscope. It is in metres from Mark, with x to the phone's right and y to its top
 * edge as it was held then. The survey does not use it.
 */
import { BALL_RADIUS_M } from '@/lib/constants';
import { distanceBetween, mixPoints, turnPoint } from '@/lib/maths/point';
import { lensOf } from '@/lib/vision/lens';
import type { FrameReport } from '@/types/camera';
import type { Point } from '@/types/geometry';
import type { WalkFindings } from '../track/walkJob';
import { SAMPLE_SPACING_M, USUAL_PHONE_HEIGHT_M } from '../walk';

/** A golfer who holds the phone lower than this at Mark is stooping, and will stand up to walk. */
const LEAST_WALKING_HEIGHT_M = 0.7;
/** Evens out a tremble of the hand, which shifts the picture too. */
const SPEED_SETTLING_S = 0.15;

export class Trail {
  /** One for each slope sample that the walk has earned. The array is replaced as it grows. */
  points: Point[] = [{ x: 0, y: 0 }];
  cup: Point | null = null;
  private place: Point = { x: 0, y: 0 };
  private headingRad = 0;
  private velocityMps: Point = { x: 0, y: 0 };
  private timeS: number;
  private readonly metresPerPx: number;

  /** The ball's size at Mark tells the height. */
  constructor({ frame, findings: { ball } }: FrameReport<WalkFindings>) {
    const focalLengthPx = lensOf(frame).fx;
    const seenHeightM = ball ? (focalLengthPx * BALL_RADIUS_M) / ball.radiusPx : 0;
    const heightM = seenHeightM > LEAST_WALKING_HEIGHT_M ? seenHeightM : USUAL_PHONE_HEIGHT_M;
    this.metresPerPx = heightM / focalLengthPx;
    this.timeS = frame.timeS;
  }

  turn(angleRad: number): void {
    this.headingRad += angleRad;
  }

  /** While the turf is lost, the golfer is taken to carry on as before. */
  advance({ frame, findings: { move } }: FrameReport<WalkFindings>): void {
    const elapsedS = frame.timeS - this.timeS;
    this.timeS = frame.timeS;
    if (elapsedS <= 0) return;

    const toMps = this.metresPerPx / elapsedS;
    // Turf slides toward the phone's left and bottom edges as the phone goes right and ahead.
    const { x, y } = move
      ? turnPoint({ x: move.shiftY * toMps, y: move.shiftX * toMps }, this.headingRad)
      : this.velocityMps;
    const share = Math.min(1, elapsedS / SPEED_SETTLING_S);
    this.velocityMps = mixPoints(this.velocityMps, { x, y }, share);
    this.place = { x: this.place.x + x * elapsedS, y: this.place.y + y * elapsedS };

    const last = this.points[this.points.length - 1];
    const stepShare = SAMPLE_SPACING_M / distanceBetween(this.place, last);
    if (stepShare <= 1) this.points = [...this.points, mixPoints(last, this.place, stepShare)];
  }

  reachCup(): void {
    this.cup = this.place;
  }

  get isHalfwayBack(): boolean {
    return this.cup !== null && distanceBetween(this.place, this.cup) > this.fromMarkM;
  }

  get speedMps(): number {
    return Math.hypot(this.velocityMps.x, this.velocityMps.y);
  }

  get fromMarkM(): number {
    return Math.hypot(this.place.x, this.place.y);
  }
}
