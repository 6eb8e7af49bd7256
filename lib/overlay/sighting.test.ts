import { planePutt, PUTTS } from '@/dev/simulator/green';
import { SECOND_BALL_SPOT } from '@/dev/simulator/props';
import { asSerialised } from '@/dev/testing/asSerialised';
import { sightPutt } from '@/dev/testing/sightPutt';
import { createOverlayJob } from './overlayJob';

/** Frames are slow to draw, so these phones film slowly, and at half size where that will do. */
const SLOW = { framesPerS: 6 };
const SMALL = { ...SLOW, frameScale: 0.5 };

const { start, step } = createOverlayJob(3);
const SEEING_ONLY_TURF = {
  job: { start, step: (state, frame) => ({ ...step(state, frame), balls: [], cups: [] }) },
};

function sightedFor(seconds, ...options) {
  const golfer = sightPutt(...options);
  golfer.film(seconds);
  return golfer;
}

function pointedOut(setup) {
  const golfer = sightedFor(1, setup, SEEING_ONLY_TURF);
  golfer.tap(0, 0);
  golfer.tap(0, 3);
  return golfer;
}

describe('after 10 s of hand movement, the aim marker is within 2 cm', () => {
  test.each([
    { platform: 'ios', seed: 1 },
    { platform: 'android', seed: 2, hasStabiliser: true, rowPaddingBytes: 64 },
  ])('on $platform', (phone) => {
    expect(sightedFor(11.4, { ...SLOW, ...phone }).aimErrorCm()).toBeLessThan(2);
  });

  test('on the turf alone', () => {
    const { film, aimErrorCm } = pointedOut(SLOW);
    film(10.4);
    expect(aimErrorCm()).toBeLessThan(2);
  });
});

test('the job sights a putt as the worklets plugin serialises it', () => {
  const job = asSerialised(createOverlayJob(3));
  expect(sightedFor(2.5, SMALL, { job }).sighting.stage).toBe('held');
});

test('the gyroscope carries the line while no frames come', () => {
  const { simulation, aimErrorCm } = sightedFor(3, SMALL);
  simulation.isFilming = false;
  // The phone turns about 4° in this time, which is 35 cm at the cup. Only its sway goes unseen.
  simulation.run(1.3);
  expect(aimErrorCm()).toBeLessThan(8);
});

test('the line is back in its place after a glance away', () => {
  expect(sightedFor(12, { ...SMALL, handling: 'turnsAway' }).aimErrorCm()).toBeLessThan(3);
});

test('a golfer who moves off is asked to sight again', () => {
  const { simulation, sighting } = pointedOut({ ...SMALL, handling: 'movesOff' });
  simulation.run(5.5);
  expect(sighting).toMatchObject({ stage: 'lost', view: null });
});

test('the gyroscope alone does not hold the line for long', () => {
  const { simulation, sighting } = sightedFor(2.5, SMALL);
  simulation.isFilming = false;
  simulation.run(2.5);
  expect(sighting.stage).toBe('lost');
});

test('a 6 m read is not drawn on a 3 m putt', () => {
  const { sighting } = sightedFor(4, SMALL, { readPutt: planePutt(6, 2) });
  expect(sighting.view).toBeNull();
});

test('pointing out a 3 m putt for a 1.5 m read is refused', () => {
  const { sighting, film, tap } = sightedFor(2.5, SMALL, { readPutt: planePutt(1.5, 2) });
  tap(0, 0);
  film(0.2);
  tap(0, 3);
  expect(sighting.stage).toBe('misfit');
});

test('pointing out the cup first is refused, since the break would be drawn backwards', () => {
  const { sighting, tap } = sightedFor(1, SMALL, SEEING_ONLY_TURF);
  tap(0, 3);
  tap(0, 0);
  expect(sighting.stage).toBe('misfit');
});

test('a cup too far off to find takes one tap', () => {
  const { sighting, tap } = sightedFor(4, { ...SMALL, putt: PUTTS.doubleBreaker });
  expect(sighting.stage).toBe('noCup');
  tap(0, 10);
  expect(sighting.stage).toBe('held');
});

test.each([{ hasFlagstick: true }, { hasCupLiner: true }])('a cup with %j takes no tap', (cup) => {
  expect(sightedFor(3, { ...SLOW, ...cup }).aimErrorCm()).toBeLessThan(2);
});

test('a marked ball takes one tap', () => {
  const { tap, film, aimErrorCm } = sightedFor(2.5, { ...SMALL, hasMarker: true });
  tap(0, 0);
  film(0.2);
  expect(aimErrorCm()).toBeLessThan(2);
});

describe('with two balls that both fit', () => {
  const TWO_BALLS = { ...SMALL, hasSecondBall: true };

  test('no line is drawn until the golfer chooses', () => {
    expect(sightedFor(3, TWO_BALLS).sighting).toMatchObject({ stage: 'several', view: null });
  });

  test("one tap draws the line from the golfer's own", () => {
    const { tap, film, ballErrorPoints } = sightedFor(3, TWO_BALLS);
    tap(0, 0);
    film(0.5);
    expect(ballErrorPoints()).toBeLessThan(3);
  });

  test('a tap on the other ball moves the line to it', () => {
    const { tap, film, ballErrorPoints } = sightedFor(3, TWO_BALLS);
    tap(SECOND_BALL_SPOT.x, SECOND_BALL_SPOT.y);
    film(0.2);
    tap(0, 0);
    film(0.2);
    expect(ballErrorPoints()).toBeLessThan(3);
  });
});

test('a golfer who asks to point out both is not given the cup that was found', () => {
  const { sighting, tap, film } = sightedFor(2.5, SMALL);
  sighting.restart('needsBall');
  tap(0, 0);
  film(0.5);
  expect(sighting.stage).toBe('needsCup');
});

test('a tapped ball is let go when only the gyroscope has held it for long', () => {
  const { simulation, sighting, tap } = sightedFor(1, SMALL, SEEING_ONLY_TURF);
  tap(0, 0);
  simulation.isFilming = false;
  simulation.run(2.5);
  expect(sighting.stage).toBe('lost');
});

test('a touch on the aim marker does not pull the line off a cup in plain sight', () => {
  const { tap, aimErrorCm } = sightedFor(3, SMALL);
  tap(0.29, 3);
  expect(aimErrorCm()).toBeLessThan(2);
});

test('a tap on the cup corrects a misplaced one', () => {
  const { tap, aimErrorCm } = sightedFor(1, SMALL, SEEING_ONLY_TURF);
  tap(0, 0);
  tap(0.3, 3);
  tap(0, 3);
  expect(aimErrorCm()).toBeLessThan(2);
});

test('a stray touch moves nothing', () => {
  const { tap, aimErrorCm } = pointedOut(SMALL);
  tap(-0.6, -0.6);
  expect(aimErrorCm()).toBeLessThan(2);
});
