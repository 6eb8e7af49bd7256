/** Small pictures of flat shapes on grainy turf. Of two shapes, the first lies in front. */
import fc from 'fast-check';

export const SIZE = 120;
const PADDING = 8;
export const CENTRE = { x: 60, y: 60 };
const SUBPIXELS = [-0.375, -0.125, 0.125, 0.375];
const GRAIN = fc.sample(fc.noBias(fc.integer({ min: -8, max: 8 })), SIZE * SIZE);

export const ellipse = (x, y, radiusX, radiusY, grey) => ({
  grey,
  covers: (px, py) => Math.hypot((px - x) / radiusX, (py - y) / radiusY) < 1,
});
export const ball = (x, y, radius, grey = 230) => ellipse(x, y, radius, radius, grey);
export const box = (left, top, right, bottom, grey) => ({
  grey,
  covers: (x, y) => x > left && x < right && y > top && y < bottom,
});

export function turfWith(...shapes) {
  const bytesPerRow = SIZE + PADDING;
  const pixels = new Uint8Array(bytesPerRow * SIZE);
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      let sum = 0;
      for (const dx of SUBPIXELS) {
        for (const dy of SUBPIXELS) {
          const shape = shapes.find(({ covers }) => covers(x + dx, y + dy));
          sum += shape?.grey ?? 110 + GRAIN[y * SIZE + x];
        }
      }
      pixels[y * bytesPerRow + x] = Math.min(255, sum / SUBPIXELS.length ** 2);
    }
  }
  return { pixels, width: SIZE, height: SIZE, bytesPerRow };
}

/** The same picture through a soft lens, with half as much exposure again. */
export function inGlare(image) {
  const { pixels, bytesPerRow } = image;
  const glaring = new Uint8ClampedArray(pixels.length);
  for (let at = bytesPerRow; at < pixels.length - bytesPerRow; at++) {
    const around =
      pixels[at - 1] + pixels[at + 1] + pixels[at - bytesPerRow] + pixels[at + bytesPerRow];
    glaring[at] = (1.5 * (pixels[at] + around)) / 5;
  }
  return { ...image, pixels: new Uint8Array(glaring.buffer) };
}
