/**
 * Puts frames on the sensors' clock, to a few milliseconds, whatever clock the camera uses.
 *
 * A frame arrives a little after it was exposed. That delay is the one at which the picture's turns
 * match the gyroscope's best. Turns are used because no stabiliser hides them.
 */
import { median } from 'simple-statistics';
import { compose, invert } from '@/lib/maths/rotation';
import type { Rotation } from '@/types/geometry';
import type { KeyFrame } from '../capture/keyFrames';
import type { Reckoning } from './reckon';
import type { Work } from './work';

/** It can be under zero, because arrivals are timed by sensor events, which are late too. */
const LEAST_DELAY_S = -0.06;
const MOST_DELAY_S = 0.3;
const DELAY_STEP_S = 0.015;

/** About the phone's own z. The ground seems to turn the other way, which is x toward y in a frame. */
function turnBetween(from: Rotation, to: Rotation): number {
  const [, , z, w] = compose(invert(from), to);
  return 2 * Math.atan2(z, w);
}

function mismatchAt(offsetS: number, keyFrames: KeyFrame[], reckoning: Reckoning): number {
  const attitudes = keyFrames.map(({ timeS }) => reckoning.facingAt(timeS + offsetS).attitude);
  return keyFrames.reduce((sum, { turnRad }, index) => {
    if (index === 0 || turnRad === null) return sum;
    return sum + Math.abs(turnRad - turnBetween(attitudes[index - 1], attitudes[index]));
  }, 0);
}

/** What to add to a frame's time to get the sensors' time at its middle row. */
export function* findClockOffsetS(keyFrames: KeyFrame[], reckoning: Reckoning): Work<number> {
  const arrivalOffsetS = median(keyFrames.map(({ timeS, arrivedAtS }) => arrivedAtS - timeS));
  let best = { offsetS: arrivalOffsetS, mismatch: Infinity };
  for (let delayS = LEAST_DELAY_S; delayS <= MOST_DELAY_S; delayS += DELAY_STEP_S) {
    const offsetS = arrivalOffsetS - delayS;
    const mismatch = mismatchAt(offsetS, keyFrames, reckoning);
    if (mismatch < best.mismatch) best = { offsetS, mismatch };
    yield (delayS - LEAST_DELAY_S) / (MOST_DELAY_S - LEAST_DELAY_S);
  }
  return best.offsetS;
}
