/** What stands in the way of a roll that has not yet begun, and when to give up. */
import { magnitude } from '@/lib/maths/vector';
import type { MotionSample } from '@/types/motion';
import type { TurfHold } from './BallPaths';
import type { RollProblem } from './roll';

/** Long enough to walk to the far end, prop the phone up and take a ball from a pocket. */
const LONGEST_WAIT_S = 20;
/** A shake or a loss of the turf counts for this long, so that the stage doesn't flicker. */
const RECOVERY_S = 1;
/** The turf is easily held at this turn rate, so if it is lost, it can't be seen. */
const STEADY_RAD_PER_S = 0.25;

const CAUSES = { unsteady: 'phoneMoved', blind: 'noTurf', looking: 'noBall' } as const;

export type WaitStage = 'ready' | keyof typeof CAUSES;

export class RollWait {
  stage: WaitStage = 'looking';
  problem: RollProblem | null = null;
  private sinceS: number | null = null;
  private lostAtS = -Infinity;
  /** On the sensors' clock, which may not be the camera's. */
  private shakenAtS = -Infinity;
  private isShaky = false;

  addSample({ timeS, rateRadPerS }: MotionSample): void {
    if (magnitude(rateRadPerS) > STEADY_RAD_PER_S) this.shakenAtS = timeS;
    this.isShaky = timeS - this.shakenAtS < RECOVERY_S;
  }

  addFrame(timeS: number, turf: TurfHold, hasBall: boolean): void {
    // The first frame has no earlier turf to hold.
    if (turf === 'lost' && this.sinceS !== null) {
      this.stage = this.isShaky ? 'unsteady' : 'blind';
      this.lostAtS = timeS;
    } else if (turf === 'held' && timeS - this.lostAtS > RECOVERY_S) {
      this.stage = hasBall ? 'ready' : 'looking';
    }

    if (this.sinceS === null || this.stage === 'ready') this.sinceS = timeS;
    else if (timeS - this.sinceS > LONGEST_WAIT_S) this.problem = { cause: CAUSES[this.stage] };
  }
}
