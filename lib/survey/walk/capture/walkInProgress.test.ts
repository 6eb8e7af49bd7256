import { WalkInProgress } from './walkInProgress';

const FRAME_S = 1 / 30;
/** With this lens at the usual 1.1 m, a pixel is a centimetre of turf. */
const INTRINSICS = { fx: 110, fy: 110, cx: 160, cy: 120 };
const SIGHTING = { x: 150, y: 110, radiusPx: 5 };

/** A walk that is fed made-up samples and reports, one of each for every frame. */
function startWalk() {
  const walk = new WalkInProgress();
  let timeS = 100;

  function go(
    seconds,
    {
      speedMps = 0,
      turnRadPerS = 0,
      forceMps2 = [0, 0, 9.81],
      hasFrames = true,
      width = 320,
      ...findings
    } = {},
  ) {
    const move = { shiftX: 100 * speedMps * FRAME_S, shiftY: 0, zoom: 0, turnRad: 0 };
    const usual = { tracks: [], move, ball: null, cup: null, blindness: null };
    for (let frame = 0; frame < Math.round(seconds / FRAME_S); frame++) {
      timeS += FRAME_S;
      walk.takeSample({ timeS, forceMps2, rateRadPerS: [0, 0, turnRadPerS] });
      if (!hasFrames) continue;
      walk.takeReport({
        frame: { width, height: 240, timeS, intrinsics: INTRINSICS },
        findings: { ...usual, ...findings },
      });
    }
  }
  return { walk, go };
}

function afterMark() {
  const { walk, go } = startWalk();
  go(3);
  walk.tap();
  return { walk, go };
}

function afterHole() {
  const { walk, go } = afterMark();
  go(3, { speedMps: 1 });
  walk.tap();
  return { walk, go };
}

function walkedBack() {
  const { walk, go } = afterHole();
  go(2, { turnRadPerS: Math.PI / 2 });
  go(3, { speedMps: 1 });
  walk.tap();
  return walk;
}

describe('the steps', () => {
  test('three taps make a walk there and back', () => {
    expect(walkedBack().status.outcome).toMatchObject({ ok: true, value: { hasWalkedBack: true } });
  });

  test('Read now ends it at the cup', () => {
    const { walk } = afterHole();
    walk.readNow();
    expect(walk.status.outcome).toMatchObject({ ok: true, value: { hasWalkedBack: false } });
  });

  test('Mark waits for the camera', () => {
    const { walk, go } = startWalk();
    go(1, { hasFrames: false });
    walk.tap();
    expect(walk.status).toMatchObject({ step: 'mark', canTap: false });
  });

  test('a double tap at the cup does not end the walk', () => {
    const { walk } = afterHole();
    walk.tap();
    expect(walk.status).toMatchObject({ step: 'back', outcome: null });
  });

  test('the ball in the ring allows Done, wherever the trail has strayed', () => {
    const { walk, go } = afterHole();
    go(0.1, { ball: SIGHTING });
    expect(walk.status.canTap).toBe(true);
  });

  test('the ring locks on the cup on the way out', () => {
    const { walk, go } = afterMark();
    go(0.1, { cup: SIGHTING });
    expect(walk.status.isLocked).toBe(true);
  });

  test('the ring ignores a ball on the way out', () => {
    const { walk, go } = afterMark();
    go(0.1, { ball: SIGHTING });
    expect(walk.status.isLocked).toBe(false);
  });
});

describe('what is kept', () => {
  test('five frames a second, from Mark on', () => {
    expect(walkedBack().status.outcome.value.keyFrames).toHaveLength(8 * 5 + 1);
  });

  test('the frames either side of a loss, and none within it', () => {
    const { walk, go } = afterHole();
    go(0.1);
    go(1, { move: null });
    go(0.1);
    walk.readNow();
    const [before, after] = walk.status.outcome.value.keyFrames.slice(-3);
    expect(after).toMatchObject({ turnRad: null, timeS: expect.closeTo(before.timeS + 1) });
  });

  test('a point of the trail for every 10 cm', () => {
    const { walk, go } = afterMark();
    go(2.5, { speedMps: 1.3 });
    expect(walk.trail.points).toHaveLength(32 + 1);
  });
});

describe('bad input', () => {
  test.each([
    ['lost', { move: null }],
    ['lost', { hasFrames: false }],
    ['lost', { width: 640 }],
    ['dark', { move: null, blindness: 'dark' }],
    ['faint', { move: null, blindness: 'faint' }],
    ['running', { speedMps: 3.2 }],
    ['notFlat', { forceMps2: [0, 8.5, 4.9] }],
  ])('ends the walk as %s: %j', (problem, doing) => {
    const { walk, go } = afterMark();
    go(3.5, doing);
    expect(walk.status.outcome).toEqual({ ok: false, problem });
  });

  test('a loss under 2 s is only a warning', () => {
    const { walk, go } = afterMark();
    go(1.9, { move: null });
    expect(walk.status).toMatchObject({ warning: 'lost', outcome: null });
  });

  test('trouble before Mark is only a warning, however long it lasts', () => {
    const { walk, go } = startWalk();
    go(10, { move: null, blindness: 'dark' });
    expect(walk.status).toMatchObject({ warning: 'dark', outcome: null });
  });

  test('a brisk walk is not a run', () => {
    const { walk, go } = afterMark();
    go(5, { speedMps: 1.9 });
    expect(walk.status).toMatchObject({ warning: null, outcome: null });
  });

  test('swinging a tilted phone back to flat is not a run', () => {
    const { walk, go } = afterMark();
    go(1.5, { forceMps2: [0, 8.5, 4.9] });
    go(0.7, { speedMps: 3.2 });
    go(1);
    expect(walk.status).toMatchObject({ warning: null, outcome: null });
  });

  test('a loss and then darkness count together toward the 2 s', () => {
    const { walk, go } = afterMark();
    go(1.2, { move: null });
    go(1.2, { move: null, blindness: 'dark' });
    expect(walk.status.outcome).toEqual({ ok: false, problem: 'dark' });
  });

  test('Hole after 30 cm is too short', () => {
    const { walk, go } = afterMark();
    go(1, { speedMps: 0.3 });
    walk.tap();
    expect(walk.status.outcome).toEqual({ ok: false, problem: 'tooShort' });
  });

  test('walking 36 m is too long, without waiting for Hole', () => {
    const { walk, go } = afterMark();
    go(24, { speedMps: 1.5 });
    expect(walk.status.outcome).toEqual({ ok: false, problem: 'tooLong' });
  });

  test('a walk that is never finished ends after three minutes', () => {
    const { walk, go } = afterMark();
    go(181);
    expect(walk.status.outcome).toEqual({ ok: false, problem: 'tooSlow' });
  });
});
