/**
 * A ball's size gives its range only to a few centimetres, but its direction is far surer, and the
 * ground that it rolls on is smooth. So the ground's height is fitted as a parabola along the run,
 * and each place slides along its ray to meet it. Places are in metres from the camera, with z up.
 */
import { magnitude, scale } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import { distancesAlongM } from './alongRun';
import { fitParabola, valueAt } from './parabola';

/** From this low, rays skim the turf and its bumps are as misleading as the ball's size. */
const SKIMMING_HEIGHT_M = 0.05;

export function placeOnGround(roughPlaces: Vector3[]): Vector3[] | null {
  const alongM = distancesAlongM(roughPlaces);
  const ground = fitParabola(
    roughPlaces.map((place, index) => ({ x: alongM[index], y: place[2], doubt: magnitude(place) })),
  );
  if (!ground) return null;
  const [, startGrade, bend] = ground;

  return roughPlaces.map((place, index) => {
    const [x, y, z] = place;
    const aboveGroundM = z - valueAt(ground, alongM[index]);
    // The camera's height above the plane that touches the ground here.
    const heightM = (startGrade + 2 * bend * alongM[index]) * Math.hypot(x, y) - z;
    return scale(place, 1 + (aboveGroundM * heightM) / (heightM ** 2 + SKIMMING_HEIGHT_M ** 2));
  });
}
