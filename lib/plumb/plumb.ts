/**
 * A plumb line on a phone held upright. The lean is the angle on the screen from true vertical to the
 * phone's long axis, positive when the phone is turned clockwise and so has its right side low.
 *
 * A vertical measures no slope. But once the golfer lines the phone's top edge up with the green, the
 * lean is the green's own.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { HeldPhone } from '@/lib/motion/heldPhone';
import type { Calibration } from '@/types/calibration';
import type { MotionSample } from '@/types/motion';

/** This leaves room to tip the phone forward until the ball is in the picture. */
const UPRIGHT_COSINE = Math.cos(50 * RAD_PER_DEG);

/** The least slope whose side can be named. An accelerometer's offset alone is worth up to 2%. */
const LEAST_SLOPE_PCT = { calibrated: 1, uncalibrated: 3 };

/** A slope must move this far from the whole percent on show to change it, so a tremble does not. */
const STICKINESS_PCT = 0.75;

export class Plumb {
  /** Null unless the phone is upright. */
  leanDeg: number | null = null;

  private readonly phone: HeldPhone;
  private wholeSlopePct = 0;

  constructor(calibration: Calibration) {
    this.phone = new HeldPhone(calibration);
  }

  get isCalibrated(): boolean {
    return this.phone.isCalibrated;
  }

  /** The lean in whole percent, or 0 where it is too slight to have a side. Null unless upright. */
  get slopePct(): number | null {
    if (this.leanDeg === null) return null;
    const leastPct = LEAST_SLOPE_PCT[this.isCalibrated ? 'calibrated' : 'uncalibrated'];
    return Math.abs(this.wholeSlopePct) < leastPct ? 0 : this.wholeSlopePct;
  }

  take(sample: MotionSample): void {
    this.phone.take(sample);
    const [upX, upY] = this.phone.up;
    if (upY < UPRIGHT_COSINE) {
      this.leanDeg = null;
      return;
    }
    this.leanDeg = Math.atan2(-upX, upY) / RAD_PER_DEG;
    const slopePct = (-100 * upX) / upY;
    if (Math.abs(slopePct - this.wholeSlopePct) > STICKINESS_PCT)
      this.wholeSlopePct = Math.round(slopePct);
  }
}
