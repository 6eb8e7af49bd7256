/** Paints a shot in colour on a browser's canvas, pixel for pixel with its frame. */
import { scaleLinear } from 'd3-scale';
import { FINISHES, type Figure } from '../camera/figures';
import type { Shot } from '../camera/shot';
import type { Colour } from '../props';

/** The colour of each luma in the landscape: trees, then turf, then sky. */
const TINTS: [luma: number, colour: Colour][] = [
  [20, [10, 28, 18]],
  [65, [42, 82, 42]],
  [108, [78, 134, 56]],
  [160, [150, 186, 92]],
  [180, [118, 172, 232]],
  [236, [222, 236, 246]],
];

const tintOf = scaleLinear(
  TINTS.map(([luma]) => luma),
  TINTS.map(([, colour]) => colour),
).clamp(true);

/** Each luma's red, green, blue and alpha bytes, as one number. */
const PIXEL_BY_LUMA = new Uint32Array(
  Uint8Array.from(Array.from({ length: 256 }, (_, luma) => [...tintOf(luma), 255]).flat()).buffer,
);

function css(colour: Colour, brightness: number, opacity: number): string {
  return `rgba(${colour.map((channel) => channel * brightness).join()},${opacity})`;
}

/** A fill for the unit circle or square, with the figure's top toward +y. */
function fillOf(context: CanvasRenderingContext2D, { colour, finish }: Figure): CanvasGradient {
  const { opacity, footShade, blur } = FINISHES[finish];
  const gradient =
    blur > 0
      ? context.createRadialGradient(0, 0, 1 - blur / 2, 0, 0, 1 + blur / 2)
      : context.createLinearGradient(0, 1, 0, -1);
  gradient.addColorStop(0, css(colour, 1, opacity));
  gradient.addColorStop(1, css(colour, 1 - footShade, blur > 0 ? 0 : opacity));
  return gradient;
}

function paintFigure(context: CanvasRenderingContext2D, figure: Figure): void {
  const { centre, side, top } = figure;
  // A canvas counts from its first pixel's corner, and a frame from that pixel's centre.
  context.setTransform(side.x, side.y, top.x, top.y, centre.x + 0.5, centre.y + 0.5);
  context.fillStyle = fillOf(context, figure);
  context.beginPath();
  if (figure.outline === 'box') context.rect(-1, -1, 2, 2);
  else context.arc(0, 0, 1 + FINISHES[figure.finish].blur / 2, 0, 2 * Math.PI);
  context.fill();
  context.resetTransform();
}

/** Returns the function that paints a shot on this canvas. */
export function shotPainter(canvas: HTMLCanvasElement): (shot: Shot) => void {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The canvas has no 2D context.');
  let image = new ImageData(1, 1);

  return ({ lens: { width, height }, landscape, figures, brightness }) => {
    if (image.width !== width || image.height !== height) {
      image = new ImageData(width, height);
      Object.assign(canvas, { width, height });
    }
    const pixels = new Uint32Array(image.data.buffer);
    for (let index = 0; index < pixels.length; index++)
      pixels[index] = PIXEL_BY_LUMA[landscape[index]];
    context.putImageData(image, 0, 0);
    figures.forEach((figure) => paintFigure(context, figure));
    canvas.style.filter = brightness < 1 ? `brightness(${brightness})` : '';
  };
}
