/** Finds rests in a stream of samples, and measures the leg that led to each. */
import { RAD_PER_DEG } from '@/lib/constants';
import { normalise } from '@/lib/maths/vector';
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

/** Past these, a leg can't be measured: too much has drifted, or too much was missed. */
const LONGEST_CARRY_S = 60;
const LONGEST_GAP_S = 0.3;

export type RestEvent =
  | { kind: 'rested'; rest: Rest }
  | { kind: 'lifted' }
  | { kind: 'faceDown' }
  /** The chain is broken, so later rests can't be placed against earlier ones. */
  | { kind: 'lost'; cause: 'neverSettled' | 'silent' };

export class RestTracker {
  /** The rest that the phone is lying in now. */
  current: Rest | null = null;

  /** The latest unbroken run of still samples, at most `REST_S` of it. */
  private still: MotionSample[] = [];
  private carry: { from: Pose; restBefore: MotionSample[]; carried: MotionSample[] } | null = null;
  private lastTimeS: number | null = null;
  private unsettledS = 0;

  take(sample: MotionSample): RestEvent | null {
    const gapS = sample.timeS - (this.lastTimeS ?? sample.timeS);
    this.lastTimeS = sample.timeS;
    if (this.current) return this.takeWhileResting(sample, this.current, gapS);

    this.unsettledS += gapS;
    if (gapS > LONGEST_GAP_S) return this.lose('silent');
    if (this.unsettledS > LONGEST_CARRY_S) return this.lose('neverSettled');
    return this.takeWhileCarried(sample);
  }

  private takeWhileResting(sample: MotionSample, rest: Rest, gapS: number): RestEvent | null {
    if (isStill(sample)) {
      this.still.shift();
      this.still.push(sample);
      return null;
    }
    if (gapS > LONGEST_GAP_S) return this.lose('silent');

    const edgeAtS = this.still[this.still.length - 1].timeS - EDGE_S;
    const restBefore = withoutJolts(this.still.filter(({ timeS }) => timeS <= edgeAtS));
    if (restBefore.length === 0) return this.lose('neverSettled');

    const carried = [...this.still.filter(({ timeS }) => timeS > edgeAtS), sample];
    this.carry = { from: rest, restBefore, carried };
    this.current = null;
    this.still = [];
    return { kind: 'lifted' };
  }

  private takeWhileCarried(sample: MotionSample): RestEvent | null {
    this.carry?.carried.push(sample);
    if (!isStill(sample)) {
      this.still = [];
      return null;
    }
    this.still.push(sample);
    return sample.timeS - this.still[0].timeS < REST_S ? null : this.settle();
  }

  private settle(): RestEvent | null {
    const edgeAtS = this.still[0].timeS + EDGE_S;
    const lying = this.still.filter(({ timeS }) => timeS >= edgeAtS);
    const restAfter = withoutJolts(lying);
    if (restAfter.length < LEAST_CALM_SHARE * lying.length) {
      this.still = [];
      return null;
    }

    const forceMps2 = meanForce(restAfter);
    const [, , upCosine] = normalise(forceMps2);
    if (upCosine < FLAT_COSINE) {
      this.still = [];
      return upCosine < -FLAT_COSINE ? { kind: 'faceDown' } : null;
    }

    const pose = this.poseAt(restAfter, edgeAtS);
    if (!pose) return this.lose('silent');
    this.current = { ...pose, forceMps2 };
    this.carry = null;
    this.unsettledS = 0;
    return { kind: 'rested', rest: this.current };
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
