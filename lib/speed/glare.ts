/**
 * A white ball in sun is brighter than the sensor can tell. Pixels that it only partly covers then
 * read as fully white, so its outline blooms outward, by an amount that the picture no longer shows.
 * Sizes are in frame pixels.
 */
import { interpolate } from '@/lib/maths/scalar';
import type { Ellipse } from '@/lib/vision/findEdges';
import type { LumaImage } from '@/types/camera';

const BURNT_OUT_GREY = 250;
const RIM_POINTS = 12;
/** The rim is just far enough inside the outline to hold no turf. */
const RIM_INSET_PX = 1.5;
/** Give or take as much: a sharp lens has next to none, and a soft one half a pixel. */
const BLOOM_PX = 0.25;
/** Shading and the turf behind it move a well exposed outline by about this much. */
const CLEAR_DOUBT_PX = 0.05;

export interface BallSize {
  /** Measured sideways, which a ball that rolls away doesn't smear. */
  radiusPx: number;
  radiusDoubtPx: number;
}

function burntShareOfRim({ pixels, bytesPerRow }: LumaImage, outline: Ellipse): number {
  'worklet';
  let burntCount = 0;
  for (let point = 0; point < RIM_POINTS; point++) {
    const angleRad = (2 * Math.PI * point) / RIM_POINTS;
    const column = Math.round(outline.x + (outline.radiusXPx - RIM_INSET_PX) * Math.cos(angleRad));
    const row = Math.round(outline.y + (outline.radiusYPx - RIM_INSET_PX) * Math.sin(angleRad));
    if (pixels[row * bytesPerRow + column] >= BURNT_OUT_GREY) burntCount++;
  }
  return burntCount / RIM_POINTS;
}

export function sizeWithoutGlare(image: LumaImage, outline: Ellipse): BallSize {
  'worklet';
  const burntShare = burntShareOfRim(image, outline);
  return {
    radiusPx: outline.radiusYPx - burntShare * BLOOM_PX,
    radiusDoubtPx: interpolate(CLEAR_DOUBT_PX, BLOOM_PX, burntShare),
  };
}
