/**
 * A rolling ball slows at a constant rate, so its distance is a parabola in time. Distance is taken
 * along the line that it started on, where a side slope has no pull. Places are in metres with z up.
 */
import { dot, normalise, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import { distancesAlongM } from './alongRun';
import { fitParabola } from './parabola';

/**
 * The shares of the run between which it is timed. A struck ball has stopped skidding by the first,
 * and being near the middle, the stretch is much the same turf on the roll back.
 */
const STRETCH_START = 0.22;
const STRETCH_END = 0.72;
/** Thirty frames a second gives at least twice as many. */
const LEAST_SIGHTINGS = 12;

/** Null where too little of the stretch was seen. */
export function fitDecelerationMps2(places: Vector3[], timesS: number[]): number | null {
  const progressM = distancesAlongM(places);
  const lengthM = progressM[progressM.length - 1];
  const first = progressM.findIndex((alongM) => alongM >= STRETCH_START * lengthM);
  const last = progressM.findLastIndex((alongM) => alongM <= STRETCH_END * lengthM);
  if (last - first + 1 < LEAST_SIGHTINGS) return null;

  const readings = distancesAlongM(places, places[first])
    .map((alongM, index) => ({ x: timesS[index] - timesS[first], y: alongM, doubt: 1 }))
    .slice(first, last + 1);
  const parabola = fitParabola(readings);
  if (!parabola) return null;

  // The turf drags against the ball's own direction, which has drifted off the starting line.
  const driftCosine = dot(
    normalise(subtract(places[first], places[0])),
    normalise(subtract(places[last], places[first])),
  );
  return (-2 * parabola[2]) / driftCosine;
}
