import { planePutt } from '../green';
import { runBall } from './ballRun';

const TEN_FEET = { from: { x: 0, y: 0 }, headingRad: 0, distanceM: 3.048, skids: false };
const LEVEL = planePutt(0, 0);

test('a ball that rolls its Stimp on the level leaves at a Stimpmeter’s 1.83 m/s', () => {
  expect(runBall(LEVEL, 10, TEN_FEET).spotAt(0.004).y / 0.004).toBeCloseTo(1.83, 2);
});

test('a struck ball goes the distance asked, uphill too', () => {
  const run = runBall(planePutt(0, 0, 2), 10, { ...TEN_FEET, skids: true });
  expect(run.spotAt(run.durationS).y).toBeCloseTo(3.048, 1);
});

test('a struck ball leaves faster than a rolled one', () => {
  const [rolled, struck] = [false, true].map((skids) => runBall(LEVEL, 10, { ...TEN_FEET, skids }));
  expect(struck.spotAt(0.02).y).toBeGreaterThan(1.2 * rolled.spotAt(0.02).y);
});

test('a green that rises to the right turns the ball left', () => {
  expect(runBall(planePutt(0, 2), 10, TEN_FEET).spotAt(10).x).toBeLessThan(-0.2);
});
