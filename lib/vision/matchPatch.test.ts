import fc from 'fast-check';
import { refinePatch, searchPatch } from './matchPatch';
import { createPatch, takePatch } from './patch';

const SIZE = 48;

/** Waves in many directions, whose true brightness is known between the pixels too. */
function grain(x: number, y: number) {
  let sum = 0;
  for (let wave = 1; wave <= 12; wave++) {
    const along = x * Math.cos(2.4 * wave) + y * Math.sin(2.4 * wave);
    sum += 5 * Math.sin((0.3 + 0.07 * wave) * along + wave * wave);
  }
  return sum;
}

function picture(brightness: (x: number, y: number) => number) {
  const pixels = Uint8Array.from({ length: SIZE * SIZE }, (_, index) =>
    Math.round(brightness(index % SIZE, Math.floor(index / SIZE))),
  );
  return { pixels, width: SIZE, height: SIZE, bytesPerRow: SIZE };
}

const movedBy = (right: number, down: number) =>
  picture((x, y) => 120 + grain(x - right, y - down));

function patchAt(x: number, y: number) {
  const patch = createPatch(12);
  takePatch(patch, movedBy(0, 0), x, y);
  return patch;
}

test('a search and a refinement find any move within reach to a tenth of a pixel', () => {
  const move = fc.double({ min: -6, max: 6, noNaN: true });
  const patch = patchAt(24.3, 23.8);
  fc.assert(
    fc.property(move, move, (right, down) => {
      const image = movedBy(right, down);
      const rough = searchPatch(patch, image, 24.3, 23.8, 7);
      const match = refinePatch(patch, image, rough.x, rough.y)!;
      expect(Math.hypot(match.x - 24.3 - right, match.y - 23.8 - down)).toBeLessThan(0.1);
    }),
    { numRuns: 20 },
  );
});

test('a change of exposure does not spoil a match', () => {
  const dimmer = picture((x, y) => 70 + 0.6 * grain(x - 0.5, y));
  const match = refinePatch(patchAt(24, 24), dimmer, 24, 24)!;
  expect(match.x).toBeCloseTo(24.5, 1);
  expect(match.correlation).toBeGreaterThan(0.95);
});

test('a blank picture matches nothing', () => {
  const blank = picture(() => 90);
  expect(refinePatch(patchAt(24, 24), blank, 24, 24)).toBeNull();
});

test('a patch that has left the picture is lost', () => {
  expect(refinePatch(patchAt(24, 24), movedBy(20, 0), 44, 24)).toBeNull();
});

test('no patch is taken across the edge of the picture', () => {
  expect(takePatch(createPatch(12), movedBy(0, 0), 4, 24)).toBe(false);
});
