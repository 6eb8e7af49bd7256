import { rotationBy } from '@/lib/maths/rotation';
import { levelRays } from './camera';

const FRAME = {
  width: 640,
  height: 480,
  timeS: 0,
  intrinsics: { fx: 480, fy: 480, cx: 320, cy: 240 },
};
const PLAIN = {
  focalLengthInWidths: 0.75,
  distortion: 0,
  readoutS: 0.02,
  stabiliserShare: 0,
  tiltXRad: 0,
  tiltYRad: 0,
  clockOffsetS: 0,
};
const CENTRE = { x: 320, y: 240 };
const STILL = { timeS: 0, travelPerS: [0, 0, 0], travelPerS2: [0, 0, 0], grade: { x: 0, y: 0 } };
const FIRST_ROW = { x: 320, y: 0 };

/** The phone has just raised its top edge by `pitchRad`. */
function rayOf(pixel, { pitchRad = 0, stabiliserShare = 0, ...exposure } = {}) {
  const facing = { attitude: rotationBy([pitchRad, 0, 0]), recentTurnRad: [pitchRad, 0, 0] };
  const reckoning = { facingAt: () => facing };
  const camera = { ...PLAIN, stabiliserShare };
  return levelRays([pixel], { ...STILL, ...exposure }, FRAME, camera, reckoning)[0];
}

test('under a flat phone, the first row looks right and the first column ahead', () => {
  expect(rayOf({ x: 0, y: 0 })).toMatchObject({
    x: expect.closeTo(1 / 2, 6),
    y: expect.closeTo(2 / 3, 6),
  });
});

test('raising the top edge looks ahead', () => {
  expect(rayOf(CENTRE, { pitchRad: 0.2 }).y).toBeCloseTo(Math.tan(0.2), 6);
});

test('the first row was exposed from further back along the walk', () => {
  expect(rayOf(FIRST_ROW, { travelPerS: [0, 1, 0] }).y).toBeCloseTo(-0.01, 6);
});

test('that travel shifts turf 10% further where it is 10% nearer', () => {
  const exposure = { travelPerS: [0, 1, 0], grade: { x: 0.2, y: 0 } };
  expect(rayOf(FIRST_ROW, exposure).y).toBeCloseTo(-0.011, 6);
});

test('a phone that is speeding up had less far to come from the first row', () => {
  const exposure = { travelPerS: [0, 1, 0], travelPerS2: [0, 2, 0] };
  expect(rayOf(FIRST_ROW, exposure).y).toBeCloseTo(-0.0099, 6);
});

test('a stabiliser cancels a small tilt', () => {
  expect(rayOf(CENTRE, { pitchRad: 0.01, stabiliserShare: 1 }).y).toBeCloseTo(0, 5);
});

test('a stabiliser cancels under 2° of a large tilt', () => {
  expect(rayOf(CENTRE, { pitchRad: 0.2, stabiliserShare: 1 }).y).toBeGreaterThan(Math.tan(0.165));
});
