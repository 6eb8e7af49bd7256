/** Finds rests in a stream of samples, and measures the leg that led to each. */
import { RAD_PER_DEG } from '@/lib/constants';
import { add, magnitude, normalise, scale } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { measureLeg } from './leg';
import { FIRST_POSE, poseAfter, type Pose, type Rest } from './rest';
import { isStill, meanForce, withoutJolts } from './stillness';

/** How long the phone must lie still: enough for the hand to let go and the grass to settle. */
const REST_S = 0.8;

/** A gentle lift or landing moves the phone for about this long without turning it. */
const EDGE_S = 0.15;

/** With fewer calm samples than this, the phone lies on something that shakes, such as a buggy. */
const LEAST_CALM_SHARE = 0.7;

/** The steepest tier plus a thick camera bump stay well under this tilt. */
const FLAT_COSINE = Math.cos(15 * RAD_PER_DEG);

/** A tap, or the phone's own haptic, rocks it where it lies. Past either of these it has been lifted. */
const MOST_ROCK_RAD = 3 * RAD_PER_DEG;
const LONGEST_ROCK_S = 2.5;

/** Past these, a leg can't be measured: too much has drifted, or too much was missed. */
const LONGEST_CARRY_S = 60;
const LONGEST_GAP_S = 0.3;

export type RestEvent =
  | { kind: 'rested'; rest: Rest }
  | { kind: 'lifted' }
  | { kind: 'faceDown' }
  /** The chain is broken, so later rests can't be placed against earlier ones. */
  | { kind: 'lost'; cause: 'neverSettled' | 'silent' };

/** A leg under way. */
interface Carry {
  from: Pose;
  restBefore: MotionSample[];
  carried: MotionSample[];
}

export class RestTracker {
  /** The rest that the phone is lying in now. */
  current: Rest | null = null;

  /** The latest unbroken run of still samples, at most `REST_S` of it. */
  private still: MotionSample[] = [];
  private carry: Carry | null = null;
  private lastTimeS: number | null = null;
  private unsettledS = 0;
  private rockedRad: Vector3 = [0, 0, 0];

  take(sample: MotionSample): RestEvent | null {
    const gapS = sample.timeS - (this.lastTimeS ?? sample.timeS);
    this.lastTimeS = sample.timeS;

    if (this.current && !this.carry) {
      if (isStill(sample)) return this.keepLying(sample);
      this.startCarry(this.current);
    }

    this.unsettledS += gapS;
    if (gapS > LONGEST_GAP_S) return this.lose('silent');
    if (this.unsettledS > LONGEST_CARRY_S) return this.lose('neverSettled');
    this.carry?.carried.push(sample);
    return isStill(sample) ? this.takeStill(sample) : this.takeMoving(sample, gapS);
  }

  private keepLying(sample: MotionSample): null {
    this.still.shift();
    this.still.push(sample);
    return null;
  }

  private startCarry(from: Pose): void {
    const edgeAtS = this.still[this.still.length - 1].timeS - EDGE_S;
    this.carry = {
      from,
      restBefore: withoutJolts(this.still.filter(({ timeS }) => timeS <= edgeAtS)),
      carried: this.still.filter(({ timeS }) => timeS > edgeAtS),
    };
    this.rockedRad = [0, 0, 0];
  }

  private takeMoving(sample: MotionSample, gapS: number): RestEvent | null {
    this.still = [];
    if (!this.current) return null;
    this.rockedRad = add(this.rockedRad, scale(sample.rateRadPerS, gapS));
    if (magnitude(this.rockedRad) < MOST_ROCK_RAD && this.unsettledS < LONGEST_ROCK_S) return null;
    this.current = null;
    return { kind: 'lifted' };
  }

  private takeStill(sample: MotionSample): RestEvent | null {
    this.still.push(sample);
    const stillFromS = this.still[0].timeS;
    if (sample.timeS - stillFromS < REST_S) return null;

    const landedAtS = stillFromS + EDGE_S;
    const lying = this.still.filter(({ timeS }) => timeS >= landedAtS);
    const calm = withoutJolts(lying);
    const isCalm = calm.length >= LEAST_CALM_SHARE * lying.length;
    const [, , upCosine] = normalise(meanForce(lying));
    if (isCalm && upCosine > FLAT_COSINE) return this.settle(calm, landedAtS);

    this.still = [];
    return upCosine < -FLAT_COSINE ? { kind: 'faceDown' } : null;
  }

  private settle(restAfter: MotionSample[], landedAtS: number): RestEvent | null {
    const pose = this.poseAt(restAfter, landedAtS);
    if (!pose) return this.lose('neverSettled');
    const wasOnlyRocked = this.current !== null;
    this.current = { ...pose, forceMps2: meanForce(restAfter) };
    this.carry = null;
    this.unsettledS = 0;
    return wasOnlyRocked ? null : { kind: 'rested', rest: this.current };
  }

  private poseAt(restAfter: MotionSample[], landedAtS: number): Pose | null {
    if (!this.carry) return FIRST_POSE;
    const { from, restBefore } = this.carry;
    const carried = this.carry.carried.filter(({ timeS }) => timeS < landedAtS);
    const leg = measureLeg({ restBefore, carried, restAfter });
    return leg && poseAfter(from, leg);
  }

  private lose(cause: 'neverSettled' | 'silent'): RestEvent {
    this.current = null;
    this.carry = null;
    this.still = [];
    this.unsettledS = 0;
    return { kind: 'lost', cause };
  }
}
