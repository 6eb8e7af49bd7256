import fc from 'fast-check';
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { rotate, rotationBy } from '@/lib/maths/rotation';
import { magnitude, normalise, scale, subtract } from '@/lib/maths/vector';
import { fittingPairs, placePutt } from './placePutt';

const UP = [0, 0, 1];
const PHONE_M = [0, -2, 1.4];
const FLAT_PUTT = { lengthM: 3, lengthDoubtM: 0.02, riseM: 0 };

const between = (min, max) => fc.double({ min, max, noNaN: true });

function seen(pointM, radiusM, phoneM = PHONE_M, turn = (vector) => vector) {
  const offsetM = subtract(pointM, phoneM);
  return { ray: turn(normalise(offsetM)), radiusRad: radiusM / magnitude(offsetM) };
}

const ballAt = (x, y) => seen([x, y, BALL_RADIUS_M], BALL_RADIUS_M);
const cupAt = (x, y) => seen([x, y, 0], CUP_RADIUS_M);

test('two rays and up place any putt, however the phone is turned', () => {
  const places = fc.tuple(between(-1, 1), between(-3, -1), between(0.6, 1.8));
  const turns = fc.tuple(between(-2, 2), between(-2, 2), between(-2, 2));
  fc.assert(
    fc.property(
      between(0.5, 30),
      between(-0.05, 0.05),
      places,
      turns,
      (lengthM, grade, phoneM, turnRad) => {
        const turn = (vector) => rotate(rotationBy(turnRad), vector);
        const riseM = grade * lengthM;
        const ball = seen([0, 0, BALL_RADIUS_M], BALL_RADIUS_M, phoneM, turn);
        const cup = seen([0, lengthM, riseM], CUP_RADIUS_M, phoneM, turn);

        const { originM, right } = placePutt(
          { lengthM, lengthDoubtM: 0, riseM },
          ball,
          cup,
          turn(UP),
        );
        expect(magnitude(subtract(originM, turn(scale(phoneM, -1))))).toBeLessThan(1e-6);
        expect(magnitude(subtract(right, turn([1, 0, 0])))).toBeLessThan(1e-6);
      },
    ),
  );
});

test('two rays so close that the phone would have to be far overhead place nothing', () => {
  expect(placePutt(FLAT_PUTT, ballAt(0, 0), cupAt(0, 0.5), UP)).toBeNull();
});

test('one ray for both ball and cup places nothing', () => {
  expect(placePutt(FLAT_PUTT, ballAt(0, 0), ballAt(0, 0), UP)).toBeNull();
});

test("on a practice green, the ball and cup that lie the putt's length apart are chosen", () => {
  const balls = [ballAt(0.3, 0.6), ballAt(0, 0)];
  const cups = [cupAt(-1, 4.5), cupAt(0, 3)];
  expect(fittingPairs(FLAT_PUTT, balls, cups, UP)).toEqual([{ ball: balls[1], cup: cups[1] }]);
});

test('a pitch mark at the right distance is not taken for the cup', () => {
  expect(fittingPairs(FLAT_PUTT, [ballAt(0, 0)], [seen([0, 3, 0], 0.025)], UP)).toEqual([]);
});
