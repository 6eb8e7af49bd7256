import type { Vector3 } from '@/types/geometry';

/** How far each place lies from the first, on the level, in the direction of `toward` (or the last). */
export function distancesAlongM(places: Vector3[], toward = places[places.length - 1]): number[] {
  const [startX, startY] = places[0];
  const headingRad = Math.atan2(toward[1] - startY, toward[0] - startX);
  return places.map(
    ([x, y]) => (x - startX) * Math.cos(headingRad) + (y - startY) * Math.sin(headingRad),
  );
}
