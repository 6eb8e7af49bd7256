/** What is wrong with a walk at this moment. It is a warning at first, and ends the walk if it lasts. */
import { RAD_PER_DEG } from '@/lib/constants';
import type { Blindness, WalkFindings } from '../track/walkJob';
import type { Handling } from './handling';

export type Trouble = Blindness | 'lost' | 'running' | 'notFlat';

/** A warning waits for this long, so that it doesn't flicker. */
const WARNING_DELAY_S = 0.3;
/** The sensors alone carry the path for this long, to within a few centimetres. */
const LONGEST_TROUBLE_S = 2;
/** Longer than a flick of the wrist, which sweeps the turf past as fast as a run does. */
const LONGEST_RUN_S = 0.5;

/** Past this, the camera sees more of the golfer or the distance than of the turf below. */
const MOST_TILT_RAD = 30 * RAD_PER_DEG;
/** People break into a run at about 2 m/s. */
const MOST_SPEED_MPS = 2.4;
/** A run may blur the turf too much to show a speed, but it bounces the phone as no walk does. */
const MOST_BOUNCE_MPS2 = 4;

/** `findings` is null where the camera has stopped giving frames. */
export function troubleOf(
  handling: Handling,
  speedMps: number,
  findings: WalkFindings | null,
): Trouble | null {
  if (handling.up[2] < Math.cos(MOST_TILT_RAD)) return 'notFlat';
  if (speedMps > MOST_SPEED_MPS || handling.bounceMps2 > MOST_BOUNCE_MPS2) return 'running';
  if (!findings) return 'lost';
  return findings.move ? null : (findings.blindness ?? 'lost');
}

/** Times the trouble. One kind that follows another without a break counts as the same spell. */
export class TroubleWatch {
  trouble: Trouble | null = null;
  private troubledS = 0;
  private runningS = 0;

  advance(trouble: Trouble | null, stepS: number): void {
    this.trouble = trouble;
    this.troubledS = trouble ? this.troubledS + stepS : 0;
    this.runningS = trouble === 'running' ? this.runningS + stepS : 0;
  }

  get warning(): Trouble | null {
    return this.troubledS > WARNING_DELAY_S ? this.trouble : null;
  }

  /** The trouble, once it has lasted long enough to end a walk. */
  get fault(): Trouble | null {
    const isTooLong = this.troubledS > LONGEST_TROUBLE_S || this.runningS > LONGEST_RUN_S;
    return isTooLong ? this.trouble : null;
  }
}
