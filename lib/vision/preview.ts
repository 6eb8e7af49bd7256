/**
 * Between pixels of a frame and points of the preview, whose origin is its top left corner.
 *
 * The preview turns the landscape frame a quarter turn clockwise, scales it until it covers the view
 * and crops what is left over equally from both sides. Android may preview 16:9 while it delivers
 * 4:3. The two share their long side, so they agree in any view at least as tall as 16:9.
 */
import type { Point, Size } from '@/types/geometry';

/** How many points of the view one pixel of the frame covers. */
export function pointsPerPixel(frame: Size, view: Size): number {
  'worklet';
  return Math.max(view.width / frame.height, view.height / frame.width);
}

export function frameToView(pixel: Point, frame: Size, view: Size): Point {
  'worklet';
  const zoom = pointsPerPixel(frame, view);
  return {
    x: view.width / 2 - (pixel.y - (frame.height - 1) / 2) * zoom,
    y: view.height / 2 + (pixel.x - (frame.width - 1) / 2) * zoom,
  };
}

export function viewToFrame(point: Point, frame: Size, view: Size): Point {
  'worklet';
  const zoom = pointsPerPixel(frame, view);
  return {
    x: (frame.width - 1) / 2 + (point.y - view.height / 2) / zoom,
    y: (frame.height - 1) / 2 - (point.x - view.width / 2) / zoom,
  };
}
