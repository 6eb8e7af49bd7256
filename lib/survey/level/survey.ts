/**
 * Turns the rests at the ball, on the way and at the cup into a survey, in the putt's frame.
 *
 * The grade at a rest is (force - offset) / z force. The gyroscope knows how each rest was turned,
 * so one that was laid askew still gives the right grade. Between rests the grade changes linearly.
 */
import { mean } from 'simple-statistics';
import { turnPoint } from '@/lib/maths/point';
import { interpolate } from '@/lib/maths/scalar';
import type { LevelCalibration } from '@/types/calibration';
import type { Point } from '@/types/geometry';
import type { Outcome } from '@/types/outcome';
import type { SlopeSample, Survey } from '@/types/read';
import { lengthProblem, type LengthProblem } from '../lengthProblem';
import { CALIBRATION_REST_COUNT } from './calibration';
import { headingOf } from './heading';
import { findPuttHeading } from './puttHeading';
import { seenFrom, type Rest } from './rest';

const SAMPLE_STEP_M = 0.1;

/** A rest farther aside than this says little about the line. */
const FARTHEST_ASIDE_M = 1.5;

/** No ball stays put on more than this, even at Stimp 6. So the phone lay on something else. */
const STEEPEST_END_PCT = 13;

/** How far a phone's seat in the grass tilts it from the ground beneath. */
const SEATING_DOUBT_PCT = 0.25;

/** A longer putt swings farther from the measured line. */
const DOUBT_PCT_PER_M = 0.03;

/** On surveyed greens, rests this close miss next to nothing, and each metre more misses this much. */
const SAFE_GAP_M = 3;
const GAP_DOUBT_PCT_PER_M = 0.07;

export type SurveyProblem = LengthProblem | 'wrongWay' | 'tooSteep';

/** The ground at one rest. */
interface Station {
  alongM: number;
  gradePct: Point;
}

/** Along the phone's own x and y. */
function gradeUnder({ forceMps2: [x, y, z] }: Rest, calibration: LevelCalibration): Point {
  const { offsetXMps2, offsetYMps2 } = calibration;
  return { x: (100 * (x - offsetXMps2)) / z, y: (100 * (y - offsetYMps2)) / z };
}

function steepnessPct({ gradePct }: Station): number {
  return Math.hypot(gradePct.x, gradePct.y);
}

function sampleBetween(stations: Station[], lengthM: number): SlopeSample[] {
  const stepCount = Math.round(lengthM / SAMPLE_STEP_M);
  const samples: SlopeSample[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const y = lengthM * (step / stepCount);
    const next = stations.findIndex(({ alongM }, index) => index > 0 && alongM >= y);
    const [from, to] = [stations[next - 1], stations[next]];
    const share = (y - from.alongM) / (to.alongM - from.alongM);
    const gradeXPct = interpolate(from.gradePct.x, to.gradePct.x, share);
    const gradeYPct = interpolate(from.gradePct.y, to.gradePct.y, share);
    const last = samples.at(-1);
    const z = last ? last.z + ((y - last.y) * mean([last.gradeYPct, gradeYPct])) / 100 : 0;
    samples.push({ s: y, x: 0, y, z, gradeXPct, gradeYPct });
  }
  return samples;
}

function sideGradeDoubtPct(stations: Station[], lengthM: number, headingDoubtRad: number): number {
  const gapsM = stations.slice(1).map(({ alongM }, index) => alongM - stations[index].alongM);
  const seatingPct =
    SEATING_DOUBT_PCT * Math.sqrt(1 / stations.length + 1 / CALIBRATION_REST_COUNT);
  const gapPct = GAP_DOUBT_PCT_PER_M * Math.max(0, Math.max(...gapsM) - SAFE_GAP_M);
  const pointingPct = mean(stations.map(steepnessPct)) * headingDoubtRad;
  return Math.hypot(seatingPct, gapPct, pointingPct, DOUBT_PCT_PER_M * lengthM);
}

/** `rests` runs from the ball's to the cup's. */
export function surveyRests(
  rests: Rest[],
  calibration: LevelCalibration,
): Outcome<Survey, SurveyProblem> {
  const fromBall = rests.map((rest) => seenFrom(rests[0], rest));
  const [ball, cup] = [fromBall[0], fromBall[fromBall.length - 1]];
  const lengthM = Math.hypot(cup.placeM.x, cup.placeM.y);
  const problem = lengthProblem(lengthM);
  if (problem) return { ok: false, problem };
  const putt = findPuttHeading(fromBall, cup);
  if (!putt) return { ok: false, problem: 'wrongWay' };

  const stationAt = (alongM: number, rest: Rest): Station => ({
    alongM,
    gradePct: turnPoint(gradeUnder(rest, calibration), rest.headingRad - putt.headingRad),
  });
  const [atBall, atCup] = [stationAt(0, ball), stationAt(lengthM, cup)];
  if (Math.max(steepnessPct(atBall), steepnessPct(atCup)) > STEEPEST_END_PCT) {
    return { ok: false, problem: 'tooSteep' };
  }

  const spots = fromBall.slice(1, -1).flatMap((rest) => {
    const { x, y } = turnPoint(rest.placeM, -headingOf(cup.placeM));
    const isNear = Math.abs(x) < FARTHEST_ASIDE_M + Math.sqrt(rest.varianceM2);
    return isNear && y > 0 && y < lengthM ? [stationAt(y, rest)] : [];
  });
  spots.sort((a, b) => a.alongM - b.alongM);
  const stations = [atBall, ...spots, atCup];
  const doubt = {
    sideGradePct: sideGradeDoubtPct(stations, lengthM, putt.doubtRad),
    lengthM: Math.sqrt(cup.varianceM2),
  };
  return { ok: true, value: { lengthM, samples: sampleBetween(stations, lengthM), doubt } };
}
