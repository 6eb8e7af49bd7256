import { ball, inGlare, turfWith } from '@/dev/testing/turfPicture';
import { measureDisc } from '@/lib/vision/measureDisc';
import { sizeWithoutGlare } from './glare';

const FAR_BALL = turfWith(ball(60.3, 59.6, 6, 210));
const GUESS = { x: 60, y: 60, radiusXPx: 6, radiusYPx: 6 };

const sizeIn = (image) => sizeWithoutGlare(image, measureDisc(image, GUESS, 'lighter'));

test('a well exposed ball keeps its size', () => {
  expect(Math.abs(sizeIn(FAR_BALL).radiusPx - 6)).toBeLessThan(0.15);
});

test('a burnt-out ball has its bloom taken off', () => {
  expect(Math.abs(sizeIn(inGlare(FAR_BALL)).radiusPx - 6)).toBeLessThan(0.15);
});

test('a burnt-out ball’s size is trusted less', () => {
  expect(sizeIn(inGlare(FAR_BALL)).radiusDoubtPx).toBeGreaterThan(sizeIn(FAR_BALL).radiusDoubtPx);
});
