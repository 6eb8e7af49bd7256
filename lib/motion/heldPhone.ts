/**
 * Which way a phone held in the hand is turned, and which way is up, for drawing over its picture.
 *
 * The gyroscope carries the phone's attitude in steady axes, which stay with the green however the
 * phone turns, apart from a slow drift. In those axes the force that the phone feels is gravity plus
 * the hand's own pushes, which average away. So up is smooth, and yet follows every tremble at once.
 */
import { invert, noRotation, rotate } from '@/lib/maths/rotation';
import { magnitude, mix, normalise, subtract } from '@/lib/maths/vector';
import type { Calibration } from '@/types/calibration';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { advanceAttitude } from './attitude';

/** About how old a preview is when it is shown. Samples wait as long, or a drawing would lead it. */
const PICTURE_LAG_S = 0.05;

/** The force is smoothed twice over this span. Longer hides more sway, but keeps more of the drift. */
const SMOOTHING_S = 0.5;

/** After a longer silence nothing is known of how the phone turned, so it starts afresh. */
const LONGEST_GAP_S = 0.3;

export class HeldPhone {
  readonly isCalibrated: boolean;

  private readonly offsetMps2: Vector3;
  private readonly waiting: MotionSample[] = [];
  private last: MotionSample | null = null;
  private sampleCount = 0;
  private attitude = noRotation();
  private recentForceMps2: Vector3 = [0, 0, 1];
  private gravityMps2: Vector3 = [0, 0, 1];

  /** Either calibration gives the accelerometer's offset. The level's, made at rest, is the finer. */
  constructor({ level, walk }: Calibration) {
    this.offsetMps2 = level?.sensorOffsetMps2 ?? walk?.forceOffsetMps2 ?? [0, 0, 0];
    this.isCalibrated = level !== null || walk !== null;
  }

  take(sample: MotionSample): void {
    this.waiting.push(sample);
    while (this.waiting[0].timeS <= sample.timeS - PICTURE_LAG_S) {
      this.advance(this.waiting.splice(0, 1)[0]);
    }
  }

  /** False until the first samples are in. */
  get isKnown(): boolean {
    return this.last !== null;
  }

  /** A unit vector in the phone's axes. */
  get up(): Vector3 {
    return normalise(this.fromSteady(this.gravityMps2));
  }

  /** How much the phone's speed has lately changed: centimetres a second in a still hand. */
  get surgeMps(): number {
    return SMOOTHING_S * magnitude(subtract(this.recentForceMps2, this.gravityMps2));
  }

  toSteady(inPhoneAxes: Vector3): Vector3 {
    return rotate(this.attitude, inPhoneAxes);
  }

  fromSteady(inSteadyAxes: Vector3): Vector3 {
    return rotate(invert(this.attitude), inSteadyAxes);
  }

  private advance(sample: MotionSample): void {
    const last = this.last ?? sample;
    const stepS = sample.timeS - last.timeS;
    if (stepS > LONGEST_GAP_S) this.sampleCount = 0;
    else this.attitude = advanceAttitude(this.attitude, last, sample);
    this.last = sample;
    this.sampleCount++;

    // A plain mean at first, so that one jolted sample does not linger.
    const share = Math.min(1, Math.max(1 / this.sampleCount, stepS / SMOOTHING_S));
    const forceMps2 = this.toSteady(subtract(sample.forceMps2, this.offsetMps2));
    this.recentForceMps2 = mix(this.recentForceMps2, forceMps2, share);
    this.gravityMps2 = mix(this.gravityMps2, this.recentForceMps2, share);
  }
}
