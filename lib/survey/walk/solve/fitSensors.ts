/**
 * Matches the camera's path to the accelerometer's. One linear fit gives the path's true size, true
 * "up", both sensors' offsets and the lens's place on the phone. A force offset turns with the phone
 * and a wrong "up" does not, so it is the turn at the cup that tells them apart.
 *
 * Any of a stabiliser's slide that the camera's fit missed looks like travel. It has an unknown of
 * its own, so that it does not bias the size.
 */
import { rootMeanSquare } from 'simple-statistics';
import { GRAVITY_MPS2 } from '@/lib/constants';
import { LeastSquares } from '@/lib/maths/leastSquares';
import { compose, rotationBy } from '@/lib/maths/rotation';
import { add, addScaled, magnitude, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import { strideDurationS, type Misfit, type WalkModel } from './model';
import type { Sensors } from './reckon';
import {
  equationsOf,
  FORCE_OFFSET,
  LENS_PLACE,
  RATE_OFFSET,
  SIZE,
  SLIDE,
  SPAN_S,
  UNKNOWNS,
  UP,
  type Equation,
} from './sensorEquations';
import type { Work } from './work';

/** Standard deviations. The first is generous, since neighbouring spans share their errors. */
const VELOCITY_NOISE_MPS = 0.02;
const YAW_NOISE_RAD = 0.002;
/** Both platforms take most of the gyroscope's offset out before the app sees it. */
const RATE_OFFSET_SPREAD_RAD_PER_S = 0.005;
const LENS_PLACE_SPREAD_M = 0.06;
const SLIDE_SPREAD = 0.5;
const NEW_FORCE_OFFSET_SPREAD_MPS2 = 0.2;
const KNOWN_FORCE_OFFSET_SPREAD_MPS2 = 0.015;

interface SensorFit {
  sensors: Sensors;
  startHeightM: number;
  misfit: Misfit;
}

function holdNearGuess(
  fit: LeastSquares,
  { sensors, isKnownPhone }: WalkModel,
  guess: Sensors,
): void {
  const forceSpread = isKnownPhone ? KNOWN_FORCE_OFFSET_SPREAD_MPS2 : NEW_FORCE_OFFSET_SPREAD_MPS2;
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

function misfitOf(equations: Equation[], changes: number[], fit: LeastSquares): Misfit {
  const leftovers = equations.map(({ terms, gapMps }) =>
    terms.reduce((left, term, unknown) => addScaled(left, term, -changes[unknown]), gapMps),
  );
  const leftMps = rootMeanSquare(leftovers.flatMap(([x, y]) => [x, y]));
  const largestChangeMps = Math.max(...equations.map(({ terms }) => magnitude(terms[SIZE])));
  return {
    grade: leftMps / (GRAVITY_MPS2 * SPAN_S),
    sizeShare: leftMps / largestChangeMps,
    looseSizeShare: fit.spreadOf(SIZE),
  };
}

/** Null where no size of path fits. */
export function* fitSensors(model: WalkModel, guess: Sensors): Work<SensorFit | null> {
  const { sensors, path } = model;
  const equations = yield* equationsOf(model);
  const fit = new LeastSquares(UNKNOWNS);
  for (const { terms, gapMps } of equations) {
    gapMps.forEach((gap, axis) => {
      const axisTerms = terms.map((term) => term[axis]);
      fit.addEquation(axisTerms, gap, 1 / VELOCITY_NOISE_MPS ** 2);
    });
  }
  holdNearGuess(fit, model, guess);
  holdToYaws(fit, model);
  fit.holdNear(SLIDE, 0, 1 / SLIDE_SPREAD ** 2);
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
    misfit: misfitOf(equations, changes, fit),
  };
}
