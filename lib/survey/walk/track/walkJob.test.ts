import { median } from 'simple-statistics';
import { planePutt } from '@/dev/simulator/green';
import { SMALL_FRAME } from '@/dev/simulator/simulateWalk';
import { Simulation } from '@/dev/simulator/Simulation';
import { asSerialised } from '@/dev/testing/asSerialised';
import { distanceBetween } from '@/lib/maths/point';
import { rotate } from '@/lib/maths/rotation';
import { addScaled } from '@/lib/maths/vector';
import { sharedTracks } from '../capture/keyFrames';
import { walkJob } from './walkJob';

const MID_WALK_S = 2;
const AT_CUP_S = 5;

/** A fifth of a second of the walk out, on a level green. */
function film(fromS, setup = {}) {
  const shots = [];
  const simulation = new Simulation(
    { frameSize: SMALL_FRAME, putt: planePutt(3, 0), ...setup },
    { onFrame: (frame, { lens }) => shots.push({ frame, lens }) },
  );
  simulation.follow('walk-out');
  simulation.isFilming = false;
  simulation.run(fromS);
  simulation.isFilming = true;
  simulation.run(0.2);
  return shots;
}

function track(shots, job = walkJob) {
  const tracker = job.start(shots[0].frame);
  return shots.map(({ frame, lens }) => ({ ...job.step(tracker, frame), lens }));
}

function turfUnder({ x, y }, lens) {
  const { positionM, attitude } = lens.poseAtRow(y);
  const ray = rotate(attitude, lens.rayThrough(x, y));
  return addScaled(positionM, ray, -positionM[2] / ray[2]);
}

test.each([
  ['320 × 240 frames', {}],
  ['padded 640 × 480 frames', { frameSize: { width: 640, height: 480 }, rowPaddingBytes: 64 }],
  ['1280 × 720 frames', { frameSize: { width: 1280, height: 720 } }],
])('in %s, tracks stay on their turf to a thousandth of the width', (_, setup) => {
  const findings = track(film(MID_WALK_S, setup));
  const [first, last] = [findings[0], findings.at(-1)];
  const slipsPx = sharedTracks(first.tracks, last.tracks).map(([from, to]) =>
    distanceBetween(last.tracks[to], last.lens.project(turfUnder(first.tracks[from], first.lens))),
  );
  expect(slipsPx.length).toBeGreaterThan(20);
  expect(median(slipsPx)).toBeLessThan(last.lens.width / 1000);
});

test('the ball is sighted where it lies, in every frame', () => {
  const missesPx = track(film(0.4)).map(({ ball, lens }) =>
    distanceBetween(ball, lens.project([0, 0, 0.021])),
  );
  expect(Math.max(...missesPx)).toBeLessThan(1);
});

test.each([false, true])('the cup is sighted where it lies (liner: %s)', (hasCupLiner) => {
  const { cup, lens } = track(film(AT_CUP_S, { hasCupLiner })).at(-1);
  expect(distanceBetween(cup, lens.project([0, 3, 0]))).toBeLessThan(1);
});

test('shoes and shadows pass for neither', () => {
  expect(track(film(MID_WALK_S)).filter(({ ball, cup }) => ball || cup)).toEqual([]);
});

test('a dark picture that never changes is not taken for turf standing still', () => {
  const [shot] = film(MID_WALK_S, { camera: 'covered' });
  expect(track([shot, shot])[1]).toMatchObject({ move: null, blindness: 'dark' });
});

test.each([0, MID_WALK_S, AT_CUP_S])(
  'the serialised job finds the same, %i s into a walk',
  (fromS) => {
    const shots = film(fromS, { frameSize: { width: 640, height: 480 } }).slice(0, 3);
    expect(track(shots, asSerialised(walkJob))).toEqual(track(shots));
  },
);
