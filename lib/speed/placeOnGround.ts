/**
 * A ball's size gives its range only to a few centimetres, but its direction is far surer, and the
 * ground that it rolls on is smooth. So the ground's height is fitted as a parabola along the run,
 * and each place slides along its ray to meet it. Places are in metres from the camera, with z up.
 *
 * An outline that is always too wide only tilts that ground, which hardly changes the speed. One whose
 * error varies along the run bends it, and a tenth of a pixel of that is worth half a foot of Stimp.
 * So a bend is believed only as far as the outlines are trusted.
 */
import { clamp } from '@/lib/maths/scalar';
import { scale } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import { distancesAlongM } from './alongRun';
import { fitParabola, valueAt } from './parabola';
import { radiiBetween, type Sighting } from './sighting';

/** From this low, rays skim the turf and its bumps are as misleading as the ball's size. */
const SKIMMING_HEIGHT_M = 0.05;
/** The parabola's square term where the grade changes by 1% in the length of a roll. */
const USUAL_BEND_PER_M = 0.0015;
const LEAST_FRESH_SHARE = 0.001;

function heightDoubtM(sighting: Sighting, neighbour: Sighting, belowCameraM: number): number {
  // An outline errs the same way until the ball has moved its own width, on to other turf.
  const freshShare = clamp(radiiBetween(sighting, neighbour) / 2, LEAST_FRESH_SHARE, 1);
  const rangeDoubtShare = sighting.radiusDoubtPx / sighting.radiusPx;
  return (Math.hypot(belowCameraM, SKIMMING_HEIGHT_M) * rangeDoubtShare) / Math.sqrt(freshShare);
}

/** There is one rough place for each sighting of the run. */
export function placeOnGround(run: Sighting[], roughPlaces: Vector3[]): Vector3[] | null {
  const alongM = distancesAlongM(roughPlaces);
  const heights = roughPlaces.map(([, , z], index) => ({
    x: alongM[index],
    y: z,
    doubt: heightDoubtM(run[index], run[index + 1] ?? run[index - 1], -z),
  }));
  const ground = fitParabola(heights, USUAL_BEND_PER_M);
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
