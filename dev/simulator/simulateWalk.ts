import { WalkInProgress } from '@/lib/survey/walk/capture/walkInProgress';
import type { Walk } from '@/lib/survey/walk/walk';
import { feedWalk } from '../replay/feedWalk';
import { playCapture } from './playCapture';
import type { Setup } from './setup';

/** The tracker's own size, which is the quickest to draw. */
export const SMALL_FRAME = { width: 320, height: 240 };

/** What the app keeps of a simulated walk. `walkOut` ends with Read now. It throws if refused. */
export function simulateWalk(capture: 'walk' | 'walkOut', setup: Partial<Setup>): Walk {
  const walk = new WalkInProgress();
  playCapture(capture, { frameSize: SMALL_FRAME, ...setup }, feedWalk(walk));
  if (capture === 'walkOut') walk.readNow();
  const { outcome } = walk.status;
  if (!outcome?.ok) throw new Error(outcome?.problem ?? 'unfinished');
  return outcome.value;
}
