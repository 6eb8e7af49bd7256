/** From a finished walk to the survey of its putt, in the putt's frame. `docs/walk.md` has the steps. */
import { mean } from 'simple-statistics';
import type { WalkCalibration } from '@/types/calibration';
import type { Outcome } from '@/types/outcome';
import type { SlopeSample, Survey } from '@/types/read';
import { lengthProblem, type LengthProblem } from '../../lengthProblem';
import { SAMPLE_SPACING_M, type Walk } from '../walk';
import { doubtOf, KNOWN_PHONE_PCT, uncancelledShare } from './doubt';
import { lengthOf, waysOf, type Way } from './ends';
import { fitWalk } from './fitWalk';
import { groundPointsOf, type GroundPoint } from './ground';
import { calibrationOf, findFalseGrade, withoutFalseGrade } from './learn';
import type { WalkModel } from './model';
import { fitStation, gradeAt, meanStation, type Station } from './stations';
import { asPart, mapInSteps, type Work } from './work';

/** About how much of the time goes on the fit, before the ground is mapped. */
const FIT_SHARE = 0.85;

/** Either side of the middle of the turf that was seen, and well inside it. */
const LANES_M = [-0.3, 0, 0.3];

/** An unmeasured phone's own error is as large as a green's slope, so most of it has to cancel. */
const MOST_UNCANCELLED = 0.5;
/** As much as a usual green's whole slope. Such a survey says nothing, and is not worth a read. */
const MOST_DOUBT_PCT = 2;
/** Starts and stops give the size. Without them it is looser than this, and the pace would mislead. */
const MOST_LOOSE_SIZE_SHARE = 0.05;

export type SurveyFault = LengthProblem | 'notTurned' | 'unreadable';

export interface WalkSurvey {
  survey: Survey;
  /** What this walk taught about the phone, if anything. */
  calibration: WalkCalibration | null;
}

function samplesAt(station: Station): SlopeSample[] {
  return LANES_M.map((asideM) => {
    const x = station.x + asideM;
    const grade = gradeAt(station, x);
    const z = station.z + (asideM * (station.grade.x + grade.x)) / 2;
    return { s: station.y, x, y: station.y, z, gradeXPct: 100 * grade.x, gradeYPct: 100 * grade.y };
  });
}

/** From ball to cup, the stations that the ways have at each place. Unseen places are left out. */
function* mapGround(model: WalkModel, ways: Way[], lengthM: number): Work<Station[][]> {
  const grounds: GroundPoint[][] = [];
  for (const way of ways) grounds.push(yield* asPart(groundPointsOf(model, way, lengthM), 0, 0.3));
  const stepCount = Math.round(lengthM / SAMPLE_SPACING_M);
  const places = Array.from({ length: stepCount + 1 }, (_, step) => (lengthM * step) / stepCount);
  const rowAt = (y: number): Station[] => grounds.flatMap((points) => fitStation(points, y) ?? []);
  const rows = yield* asPart(mapInSteps(places, rowAt), 0.3, 1);
  return rows.filter((row) => row.length > 0);
}

/** `known` is what an earlier walk taught about this phone. */
export function* surveyWalk(
  walk: Walk,
  known: WalkCalibration | null,
): Work<Outcome<WalkSurvey, SurveyFault>> {
  const model = yield* asPart(fitWalk(walk, known), 0, FIT_SHARE);
  if (!model || model.misfit.looseSizeShare > MOST_LOOSE_SIZE_SHARE) {
    return { ok: false, problem: 'unreadable' };
  }

  const ways = waysOf(model);
  const lengthM = mean(ways.map(lengthOf));
  const problem = lengthProblem(lengthM);
  if (problem) return { ok: false, problem };

  const rows = yield* asPart(mapGround(model, ways, lengthM), FIT_SHARE, 1);
  if (rows.length === 0) return { ok: false, problem: 'unreadable' };

  const falseGrade = findFalseGrade(rows);
  const calibration = falseGrade && calibrationOf(model, falseGrade);
  const stations = rows.map((row) =>
    withoutFalseGrade(meanStation(row), falseGrade ?? { x: 0, y: 0 }),
  );
  const isKnown = (calibration ?? known) !== null;
  if (!isKnown && uncancelledShare(stations) > MOST_UNCANCELLED)
    return { ok: false, problem: 'notTurned' };

  const doubt = doubtOf(model, ways[0], stations, lengthM, isKnown);
  if (doubt.sideGradePct > MOST_DOUBT_PCT) return { ok: false, problem: 'unreadable' };

  const survey = { lengthM, samples: stations.flatMap(samplesAt), doubt };
  // A read at the cup trusts what is stored, so a walk that is less sure than that teaches nothing.
  const isSure = doubt.sideGradePct <= KNOWN_PHONE_PCT;
  return { ok: true, value: { survey, calibration: isSure ? calibration : null } };
}
