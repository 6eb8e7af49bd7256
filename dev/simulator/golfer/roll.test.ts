import { lensAt } from '../camera/lens';
import { poseOf } from '../pose';
import { DEFAULT_SETUP } from '../setup';
import { rollBall } from './roll';

const BEFORE_RELEASE_S = 0;
const LONG_AFTER_S = 30;

/** The places of the balls that the phone can see. */
function ballsInView(changes, elapsedS, way = 'out') {
  const setup = { ...DEFAULT_SETUP, ...changes };
  const { moves, propsAt } = rollBall(setup, way);
  const lens = lensAt(setup, (timeS) => poseOf(moves[0].holdAt(0), timeS), 0);
  return propsAt(elapsedS)
    .filter(({ finish }) => finish === 'rounded')
    .map(({ centreM }) => centreM)
    .filter((centreM) => {
      const { x, y } = lens.project(centreM);
      return x > 0 && x < lens.width && y > 0 && y < lens.height;
    });
}

test('the roll out stops in view, at the distance asked', () => {
  const [[, y]] = ballsInView({ rollDistanceM: 4.5 }, LONG_AFTER_S);
  expect(y).toBeCloseTo(4.5, 1);
});

test('the roll back stops level with where the roll out began', () => {
  const [[, y]] = ballsInView({}, LONG_AFTER_S, 'back');
  expect(y).toBeCloseTo(0, 1);
});

test.each(['leavesView', 'holed'])(
  'after a roll that ends as %s, no ball is seen',
  (rollEnding) => {
    expect(ballsInView({ rollEnding }, LONG_AFTER_S)).toEqual([]);
  },
);

test('a ball that is hit moves on', () => {
  const [[before], [after]] = [BEFORE_RELEASE_S, LONG_AFTER_S].map((elapsedS) =>
    ballsInView({ rollEnding: 'hitsBall' }, elapsedS),
  );
  expect(after[1] - before[1]).toBeGreaterThan(0.2);
});

test('a ball rolled from the hand is never seen at rest before it runs', () => {
  expect(ballsInView({ release: 'byHand' }, BEFORE_RELEASE_S)).toEqual([]);
});
