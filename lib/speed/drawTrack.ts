import { distanceBetween } from '@/lib/maths/point';
import { frameToView, pointsPerPixel } from '@/lib/vision/preview';
import type { Size } from '@/types/geometry';
import type { Sighting } from './sighting';

/** In points of the view, between the ball and its ring. */
const RING_GAP = 10;

/** An SVG path over the preview: a ring round the latest sighting, and a line through the others. */
export function drawTrack(track: Sighting[], frame: Size, view: Size): string {
  'worklet';
  if (track.length === 0) return '';
  const ball = track[track.length - 1];
  const centre = frameToView(ball, frame, view);
  const radius = ball.radiusPx * pointsPerPixel(frame, view) + RING_GAP;
  const line = track
    .map((sighting) => frameToView(sighting, frame, view))
    .filter((point) => distanceBetween(point, centre) > radius)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`);
  const halfRing = `a${radius} ${radius} 0 1 0`;
  const ring = `M${centre.x - radius} ${centre.y}${halfRing} ${2 * radius} 0${halfRing} ${-2 * radius} 0`;
  return line.join('') + ring;
}
