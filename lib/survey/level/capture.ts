/**
 * The steps of a level read, driven by samples and taps.
 *
 *   calibrate  Four rests a half turn apart, with no taps. Skipped once the phone is calibrated.
 *   ball       A tap says that this rest, or the next one, is at the ball.
 *   cup        Every rest is a spot on the way, until a tap says that it is at the cup.
 */
import { distanceBetween } from '@/lib/maths/point';
import type { LevelCalibration } from '@/types/calibration';
import type { MotionSample } from '@/types/motion';
import type { Outcome } from '@/types/outcome';
import type { Survey } from '@/types/read';
import { CALIBRATION_REST_COUNT, fitCalibration, isHalfTurn, isSameSpot } from './calibration';
import type { Rest } from './rest';
import { RestTracker, type RestEvent } from './restTracker';
import { surveyRests, type SurveyProblem } from './survey';

/** The time allowed from a tap to the rest that it names. */
const SETTLE_LIMIT_S = 15;

/** A tap this soon after the last one is a slip of the finger. */
const DOUBLE_TAP_S = 0.7;

/** A rest this near the last one replaces it: the phone was only rocked by a tap, or straightened. */
const NUDGE_M = 0.25;

export type LevelProblem =
  SurveyProblem | 'faceDown' | 'neverSettled' | 'silent' | 'calibrationMoved' | 'calibrationUneven';

export interface LevelState {
  step: 'calibrate' | 'ball' | 'cup';
  /** The calibration's rests so far, or the putt's. */
  restCount: number;
  /**
   * `awaited`: a tap is waiting for the phone to settle. `taken`: it lies in a rest that has counted.
   * `notTurned`: it was laid down again without the half turn that calibration needs.
   */
  phone: 'free' | 'awaited' | 'taken' | 'notTurned';
  calibration: LevelCalibration | null;
  /** Null until the capture has ended. */
  outcome: Outcome<Survey, LevelProblem> | null;
}

export class LevelCapture {
  /** Replaced, never changed in place, and only when the golfer should see something new. */
  state: LevelState;

  private readonly tracker = new RestTracker();
  private rests: Rest[] = [];
  private nowS: number | null = null;
  private sinceTapS = Infinity;

  constructor(calibration: LevelCalibration | null) {
    const step = calibration ? 'ball' : 'calibrate';
    this.state = { step, restCount: 0, phone: 'free', calibration, outcome: null };
  }

  takeSample(sample: MotionSample): void {
    if (this.state.outcome) return;
    this.sinceTapS += sample.timeS - (this.nowS ?? sample.timeS);
    this.nowS = sample.timeS;

    const event = this.tracker.take(sample);
    const isOverdue = this.state.phone === 'awaited' && this.sinceTapS > SETTLE_LIMIT_S;
    if (event) this.takeEvent(event);
    else if (isOverdue) this.fail('neverSettled');
  }

  /** Says that the phone is at the ball or the cup, or is about to be laid there. */
  tap(): void {
    const { outcome, step } = this.state;
    if (outcome || step === 'calibrate' || this.sinceTapS < DOUBLE_TAP_S) return;
    this.sinceTapS = 0;
    this.show({ phone: 'awaited' });
    if (this.tracker.current) this.takeRest(this.tracker.current);
  }

  private takeEvent(event: RestEvent): void {
    if (event.kind === 'rested') return this.takeRest(event.rest);
    if (event.kind === 'faceDown') return this.fail('faceDown');
    if (event.kind === 'lost') {
      // With no rest to lose, the golfer may take their time. But calibration has no tap to time from.
      const isStuck = this.state.step === 'calibrate' && event.cause === 'neverSettled';
      if (this.rests.length > 0 || isStuck) return this.fail(event.cause);
    }
    if (this.state.phone === 'taken') this.show({ phone: 'free' });
  }

  private takeRest(rest: Rest): void {
    const { calibration, phone, step } = this.state;
    if (!calibration) this.takeCalibrationRest(rest);
    else if (step === 'cup') this.takeSpotOrCup(rest, calibration);
    else if (phone === 'awaited') this.takeBall(rest);
  }

  private takeCalibrationRest(rest: Rest): void {
    const last = this.rests.at(-1);
    if (last && !isSameSpot(last, rest)) {
      if (this.rests.length > 1) return this.fail('calibrationMoved');
      // The golfer has yet to turn the phone, so they were only choosing a spot.
      this.rests = [];
    } else if (last && !isHalfTurn(last, rest)) {
      return this.show({ phone: 'notTurned' });
    }

    this.rests.push(rest);
    if (this.rests.length < CALIBRATION_REST_COUNT) return this.show({ phone: 'taken' });

    const calibration = fitCalibration(this.rests);
    if (!calibration) return this.fail('calibrationUneven');
    this.rests = [];
    this.show({ step: 'ball', phone: 'taken', calibration });
  }

  private takeBall(rest: Rest): void {
    this.rests = [rest];
    this.show({ step: 'cup', phone: 'taken' });
  }

  private takeSpotOrCup(rest: Rest, calibration: LevelCalibration): void {
    const last = this.rests[this.rests.length - 1];
    if (distanceBetween(last.placeM, rest.placeM) < NUDGE_M) this.rests.pop();
    this.rests.push(rest);
    const isCup = this.state.phone === 'awaited';
    this.show({ phone: 'taken', outcome: isCup ? surveyRests(this.rests, calibration) : null });
  }

  private fail(problem: LevelProblem): void {
    this.show({ outcome: { ok: false, problem } });
  }

  private show(change: Partial<LevelState>): void {
    this.state = { ...this.state, ...change, restCount: this.rests.length };
  }
}
