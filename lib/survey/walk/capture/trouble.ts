/** What is wrong with a walk at this moment. It is a warning at first, and ends the walk if it lasts. */
import { RAD_PER_DEG } from '@/lib/constants';
import type { WalkFindings } from '../track/walkJob';
import type { Handling } from './handling';

export type Trouble = 'dark' | 'faint' | 'lost' | 'running' | 'notFlat';

/** Past this, the camera sees more of the golfer or the distance than of the turf below. */
const MOST_TILT_RAD = 30 * RAD_PER_DEG;
/** A brisk walk bounces a hand-held phone by about 2 m/s², and a jog by 5 or more. */
const MOST_BOUNCE_MPS2 = 3.5;
/** In grey levels. These only name the cause once the turf is lost. */
const LEAST_BRIGHTNESS = 30;
const LEAST_CONTRAST = 2;

/** `findings` is null where the camera has stopped giving frames. */
export function troubleOf(handling: Handling, findings: WalkFindings | null): Trouble | null {
  if (handling.up[2] < Math.cos(MOST_TILT_RAD)) return 'notFlat';
  if (handling.bounceMps2 > MOST_BOUNCE_MPS2) return 'running';
  if (!findings) return 'lost';
  if (findings.move) return null;
  if (findings.brightness < LEAST_BRIGHTNESS) return 'dark';
  return findings.contrast < LEAST_CONTRAST ? 'faint' : 'lost';
}
