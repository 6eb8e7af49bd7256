/** What is wrong with a walk at this moment. It is a warning at first, and ends the walk if it lasts. */
import { RAD_PER_DEG } from '@/lib/constants';
import type { Blindness, WalkFindings } from '../track/walkJob';
import type { Handling } from './handling';

export type Trouble = Blindness | 'lost' | 'running' | 'notFlat';

/** How long each may last. The sensors alone carry the path for 2 s, to within a few centimetres. */
export const PATIENCE_S: Record<Trouble, number> = {
  dark: 2,
  faint: 2,
  lost: 2,
  notFlat: 2,
  running: 0.5,
};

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
