/**
 * Matches the camera's path to the accelerometer's. At each key frame, the mean velocity after it
 * less the mean velocity before it must be the same for both, in the world's axes.
 *
 * One linear fit gives the path's true size, true "up", both sensors' offsets and the lens's place on
 * the phone. A force offset turns with the phone and a wrong "up" does not, so it is the turn at the
 * cup that tells them apart.
 */
import { rootMeanSquare } from 'simple-statistics';
import { GRAVITY_MPS2 } from '@/lib/constants';
import { LeastSquares } from '@/lib/maths/leastSquares';
import { compose, rotate, rotationBy } from '@/lib/maths/rotation';
import { add, addScaled, cross, magnitude, scale, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { Walk } from '../walk';
import { keyPoses, strideDurationS, type Misfit, type WalkModel } from './model';
import { changesOf, meanRate, seenMovesM, stridesBeside } from './path';
import type { Pose, Sensors } from './reckon';

/** Either side of a key frame. Over shorter spans, what is left of a stabiliser biases the size. */
const SPAN_S = 1.5;
/** Near the ends of the walk, a span of fewer strides than this is too noisy to use. */
const LEAST_SPAN_STRIDES = 3;

/** Standard deviations. The first is generous, since neighbouring spans share their errors. */
const VELOCITY_NOISE_MPS = 0.02;
const YAW_NOISE_RAD = 0.002;
const RATE_OFFSET_SPREAD_RAD_PER_S = 0.02;
const LENS_PLACE_SPREAD_M = 0.06;
const NEW_FORCE_OFFSET_SPREAD_MPS2 = 0.2;
const KNOWN_FORCE_OFFSET_SPREAD_MPS2 = 0.015;

/** Where each thing's unknowns start. */
const SIZE = 0;
const UP = 1;
const RATE_OFFSET = 3;
const FORCE_OFFSET = 6;
const LENS_PLACE = 9;
const UNKNOWNS = 12;

const AXES: Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** One key frame's equation, on each of the world's axes: terms · unknowns = gap. */
interface Equation {
  terms: Vector3[];
  gapMps: Vector3;
}

interface SensorFit {
  sensors: Sensors;
  startHeightM: number;
  misfit: Misfit;
}

/** From a rate at each key frame to its running total at each. */
function integrate(walk: Walk, rates: Vector3[]): Vector3[] {
  const totals: Vector3[] = [[0, 0, 0]];
  for (let index = 0; index + 1 < rates.length; index++) {
    const bothEnds = add(rates[index], rates[index + 1]);
    totals.push(addScaled(totals[index], bothEnds, strideDurationS(walk, index) / 2));
  }
  return totals;
}

/** For each unknown in turn, how far one unit of it would close the gap in each stride. */
function effectsOf(model: WalkModel, poses: Pose[]): Vector3[][] {
  const { walk } = model;
  const movesFrom = (accelerations: Vector3[]): Vector3[] =>
    changesOf(integrate(walk, integrate(walk, accelerations)));
  const movesFromTilts = (tiltsRad: Vector3[]): Vector3[] =>
    movesFrom(tiltsRad.map((tiltRad) => cross(tiltRad, [0, 0, GRAVITY_MPS2])));
  const negated = (vectors: Vector3[]): Vector3[] => vectors.map((vector) => scale(vector, -1));
  const phoneAxes = AXES.map((axis) => poses.map(({ attitude }) => rotate(attitude, axis)));

  return [
    negated(seenMovesM(model)),
    ...AXES.slice(0, 2).map((axis) => movesFromTilts(poses.map(() => axis))),
    ...phoneAxes.map((axis) => movesFromTilts(integrate(walk, negated(axis)))),
    ...phoneAxes.map((axis) => movesFrom(negated(axis))),
    ...phoneAxes.map(changesOf),
  ];
}

function equationsOf(model: WalkModel): Equation[] {
  const poses = keyPoses(model);
  const effects = effectsOf(model, poses);
  const reckonedMovesM = changesOf(poses.map(({ positionM }) => positionM));
  const gapsM = seenMovesM(model).map((seenM, index) => subtract(seenM, reckonedMovesM[index]));

  return poses.flatMap((_, index) => {
    const before = stridesBeside(model, index, 'before', SPAN_S);
    const after = stridesBeside(model, index, 'after', SPAN_S);
    if (Math.min(before.length, after.length) < LEAST_SPAN_STRIDES) return [];
    const velocityChange = (movesM: Vector3[]): Vector3 =>
      subtract(meanRate(model, movesM, after), meanRate(model, movesM, before));
    return [{ terms: effects.map(velocityChange), gapMps: velocityChange(gapsM) }];
  });
}

function holdNearGuess(
  fit: LeastSquares,
  sensors: Sensors,
  guess: Sensors,
  isKnown: boolean,
): void {
  const forceSpread = isKnown ? KNOWN_FORCE_OFFSET_SPREAD_MPS2 : NEW_FORCE_OFFSET_SPREAD_MPS2;
  const held = [
    { first: RATE_OFFSET, name: 'rateOffsetRadPerS', spread: RATE_OFFSET_SPREAD_RAD_PER_S },
    { first: FORCE_OFFSET, name: 'forceOffsetMps2', spread: forceSpread },
    { first: LENS_PLACE, name: 'lensPlaceM', spread: LENS_PLACE_SPREAD_M },
  ] as const;
  for (const { first, name, spread } of held) {
    subtract(guess[name], sensors[name]).forEach((change, axis) =>
      fit.holdNear(first + axis, change, 1 / spread ** 2),
    );
  }
}

/** The accelerometer hardly feels a drift of heading, but the strides' yaws show it. */
function holdToYaws(fit: LeastSquares, { walk, strides }: WalkModel): void {
  strides.forEach((stride, index) => {
    const durationS = strideDurationS(walk, index);
    const weight = (durationS / YAW_NOISE_RAD) ** 2;
    if (stride) fit.holdNear(RATE_OFFSET + 2, -stride.yawRad / durationS, weight);
  });
}

function misfitOf(equations: Equation[], changes: number[]): Misfit {
  const leftovers = equations.map(({ terms, gapMps }) =>
    terms.reduce((left, term, unknown) => addScaled(left, term, -changes[unknown]), gapMps),
  );
  const leftMps = rootMeanSquare(leftovers.flatMap(([x, y]) => [x, y]));
  const largestChangeMps = Math.max(...equations.map(({ terms }) => magnitude(terms[SIZE])));
  return { grade: leftMps / (GRAVITY_MPS2 * SPAN_S), sizeShare: leftMps / largestChangeMps };
}

/** `isKnown` says that the guess comes from an earlier walk. Null where no size of path fits. */
export function fitSensors(model: WalkModel, guess: Sensors, isKnown: boolean): SensorFit | null {
  const { sensors, path } = model;
  const equations = equationsOf(model);
  const fit = new LeastSquares(UNKNOWNS);
  for (const { terms, gapMps } of equations) {
    gapMps.forEach((gap, axis) => {
      const axisTerms = terms.map((term) => term[axis]);
      fit.addEquation(axisTerms, gap, 1 / VELOCITY_NOISE_MPS ** 2);
    });
  }
  holdNearGuess(fit, sensors, guess, isKnown);
  holdToYaws(fit, model);
  const changes = fit.solve();
  if (!changes || changes[SIZE] <= -1) return null;

  const changeFrom = (first: number): Vector3 => [
    changes[first],
    changes[first + 1],
    changes[first + 2],
  ];
  return {
    sensors: {
      startAttitude: compose(rotationBy([changes[UP], changes[UP + 1], 0]), sensors.startAttitude),
      rateOffsetRadPerS: add(sensors.rateOffsetRadPerS, changeFrom(RATE_OFFSET)),
      forceOffsetMps2: add(sensors.forceOffsetMps2, changeFrom(FORCE_OFFSET)),
      lensPlaceM: add(sensors.lensPlaceM, changeFrom(LENS_PLACE)),
    },
    startHeightM: path[0].heightM * (1 + changes[SIZE]),
    misfit: misfitOf(equations, changes),
  };
}
