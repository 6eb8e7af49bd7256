/** What is drawn on the green, laid on its surveyed surface. Points are metres in the putt's frame. */
import { CUP_RADIUS_M } from '@/lib/constants';
import { clamp, interpolate } from '@/lib/maths/scalar';
import { createSlopeMap, type SlopeMap } from '@/lib/putt/slopeMap';
import type { Point, Vector3 } from '@/types/geometry';
import type { SolvedPutt } from '@/types/read';

/** Enough for a curve to look smooth, and few enough to draw at the screen's own rate. */
const CURVE_STEPS = 24;
const HEIGHT_STEP_M = 0.1;
const TRIM_STEP_M = 0.01;

const BALL_RING_RADIUS_M = 0.085;
const CUP_RING_RADIUS_M = 1.6 * CUP_RADIUS_M;

const ARROW_ROWS = 6;
/** From the ball's path. Further out, the slope is a guess. */
const ARROW_OFFSETS_M = [-0.5, -0.25, 0.25, 0.5];
/** An arrow grows with the slope, and ground that is level within the survey's doubt gets none. */
const ARROW = { leastGrade: 0.003, halfLengthMPerGrade: 2.5, leastHalfM: 0.025, mostHalfM: 0.08 };

export interface GroundPlan {
  /** The ball's way, from its ring to the lip of the cup, so that neither is hidden. */
  path: Vector3[];
  /** Straight from the ball to the aim. */
  startLine: Vector3[];
  aim: Vector3;
  /** The two ends of the aim's range. */
  aimRange: Vector3[];
  rings: Vector3[][];
  /** Strokes that make arrows, which point downhill. */
  arrows: Vector3[][];
}

function alongCurve<Value>(valueAt: (share: number) => Value): Value[] {
  return Array.from({ length: CURVE_STEPS + 1 }, (_, step) => valueAt(step / CURVE_STEPS));
}

/** Climbs the slope map from the ball: along the line, then across it. */
function heightAt(gradeAt: SlopeMap, { x, y }: Point): number {
  const stepCount = Math.ceil(Math.abs(y) / HEIGHT_STEP_M);
  let heightM = x * gradeAt(x / 2, y).x;
  for (let step = 0; step < stepCount; step++) {
    heightM += (gradeAt(0, (y * (step + 0.5)) / stepCount).y * y) / stepCount;
  }
  return heightM;
}

/** Evens out a line's points, and drops those inside the ball's ring or the cup. */
function betweenBallAndCup(line: Point[], lengthM: number): Point[] {
  const fineSteps = Math.ceil(lengthM / TRIM_STEP_M);
  const spots = Array.from({ length: fineSteps }, (_, step) => {
    const index = ((line.length - 1) * step) / fineSteps;
    const [from, to] = [line[Math.floor(index)], line[Math.floor(index) + 1]];
    return { x: interpolate(from.x, to.x, index % 1), y: interpolate(from.y, to.y, index % 1) };
  }).filter(
    ({ x, y }) =>
      Math.hypot(x, y) > BALL_RING_RADIUS_M && Math.hypot(x, y - lengthM) > CUP_RADIUS_M,
  );
  return alongCurve((share) => spots[Math.round(share * (spots.length - 1))]);
}

function ring(y: number, radiusM: number): Point[] {
  return alongCurve((share) => ({
    x: radiusM * Math.cos(2 * Math.PI * share),
    y: y + radiusM * Math.sin(2 * Math.PI * share),
  }));
}

function arrowAt(gradeAt: SlopeMap, centre: Point): Point[][] {
  const grade = gradeAt(centre.x, centre.y);
  const steepness = Math.hypot(grade.x, grade.y);
  if (steepness < ARROW.leastGrade) return [];
  const halfM = clamp(ARROW.halfLengthMPerGrade * steepness, ARROW.leastHalfM, ARROW.mostHalfM);
  const at = (downhill: number, aside: number): Point => ({
    x: centre.x - (halfM * (downhill * grade.x + aside * grade.y)) / steepness,
    y: centre.y - (halfM * (downhill * grade.y - aside * grade.x)) / steepness,
  });
  return [
    [at(-1, 0), at(1, 0)],
    [at(0.4, 0.7), at(1, 0), at(0.4, -0.7)],
  ];
}

export function planGround({ survey, solution }: SolvedPutt): GroundPlan {
  const { aimOffsetCm, aimRangeCm, lengthM, path } = solution;
  const gradeAt = createSlopeMap(survey.samples);
  const onTurf = (spot: Point): Vector3 => [spot.x, spot.y, heightAt(gradeAt, spot)];
  const besideCup = (offsetCm: number): Vector3 => onTurf({ x: offsetCm / 100, y: lengthM });

  const arrows = Array.from(
    { length: ARROW_ROWS },
    (_, row) => (lengthM * (row + 0.5)) / ARROW_ROWS,
  ).flatMap((y) => {
    const pathXM = path.find((spot) => spot.y >= y)?.x ?? 0;
    return ARROW_OFFSETS_M.flatMap((offsetM) => arrowAt(gradeAt, { x: pathXM + offsetM, y }));
  });

  return {
    path: betweenBallAndCup(path, lengthM).map(onTurf),
    startLine: betweenBallAndCup([path[0], { x: aimOffsetCm / 100, y: lengthM }], lengthM).map(
      onTurf,
    ),
    aim: besideCup(aimOffsetCm),
    aimRange: [besideCup(aimOffsetCm - aimRangeCm), besideCup(aimOffsetCm + aimRangeCm)],
    rings: [ring(0, BALL_RING_RADIUS_M), ring(lengthM, CUP_RING_RADIUS_M)].map((spots) =>
      spots.map(onTurf),
    ),
    arrows: arrows.map((spots) => spots.map(onTurf)),
  };
}
