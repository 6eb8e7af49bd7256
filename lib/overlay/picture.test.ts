import { asSerialised } from '@/dev/testing/asSerialised';
import { solvePutt } from '@/lib/putt/solvePutt';
import { surveySurface } from '@/lib/putt/surveySurface';
import { planGround } from './groundPlan';
import { drawPicture } from './picture';

const survey = surveySurface(() => 0, 3);
const plan = planGround({ survey, solution: { ...solvePutt(survey, 10), aimOffsetCm: 50 } });
const preview = { width: 360, height: 640 };

/** An upright phone 1 m over the turf, `behindM` behind the ball. Its lens is 500 points long. */
const viewFrom = (behindM) => ({
  placement: { originM: [0, -1, -behindM], right: [1, 0, 0], forward: [0, 0, -1], up: [0, 1, 0] },
  lens: { fx: 1000, fy: 1000, cx: 639.5, cy: 359.5 },
  frameSize: { width: 1280, height: 720 },
});

test('an aim 5 m off, 0.5 m right and 1 m down is drawn 50 points right and 100 down', () => {
  expect(drawPicture(plan, viewFrom(2), preview).places.aim).toMatchObject({ x: 230, y: 420 });
});

test('a ball behind the phone is not drawn', () => {
  expect(drawPicture(plan, viewFrom(-1), preview).places.ball).toBeNull();
});

test('with no view, nothing is drawn', () => {
  expect(Object.values(drawPicture(plan, null, preview).paths).join('')).toBe('');
});

test('the picture is the same as the worklets plugin serialises it', () => {
  const { start: drawOnUiThread } = asSerialised({ start: drawPicture });
  expect(drawOnUiThread(plan, viewFrom(2), preview)).toEqual(
    drawPicture(plan, viewFrom(2), preview),
  );
});
