/**
 * The accelerometer's own offset, without the camera bump, for when the phone is held upright.
 *
 * A bump really tips the phone, so the gyroscope sees it across a half turn. The offset is what the
 * gyroscope can't explain, since gravity is the same at both rests:
 *
 *   attitude before · (force before - offset) = attitude after · (force after - offset)
 *
 * Turning flat on the grass shows nothing of the offset along z, which is left at zero.
 */
import { LeastSquares } from '@/lib/maths/leastSquares';
import { rotate } from '@/lib/maths/rotation';
import { subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { Rest } from './rest';

export function fitSensorOffset(rests: Rest[]): Vector3 | null {
  const fit = new LeastSquares(2);
  for (let index = 1; index < rests.length; index++) {
    const [before, after] = [rests[index - 1], rests[index]];
    const change = (from: Vector3, to = from): Vector3 =>
      subtract(rotate(after.attitude, to), rotate(before.attitude, from));
    const [ofX, ofY] = [change([1, 0, 0]), change([0, 1, 0])];
    change(before.forceMps2, after.forceMps2).forEach((ofForceMps2, axis) =>
      fit.addEquation([ofX[axis], ofY[axis]], ofForceMps2),
    );
  }
  const offsetMps2 = fit.solve();
  return offsetMps2 && [offsetMps2[0], offsetMps2[1], 0];
}
