/**
 * Finds which way the putt runs. There are two witnesses: where the golfer pointed the top edge at each
 * rest, and the way that the phone travelled from ball to cup. Headings are as seen from the ball's rest.
 */
import { mean } from 'simple-statistics';
import { RAD_PER_DEG } from '@/lib/constants';
import { turnPoint } from '@/lib/maths/point';
import { headingOf } from './heading';
import type { Rest } from './rest';

/** How well a golfer points a phone at the cup by eye. */
const POINTING_DOUBT_RAD = 5 * RAD_PER_DEG;

/** A rest turned farther than this from the best one was not meant to point at the cup. */
const POINTED_WITHIN_RAD = 20 * RAD_PER_DEG;

export interface PuttHeading {
  headingRad: number;
  /** How far the two witnesses disagree, beyond what their usual errors explain. */
  doubtRad: number;
}

function angleBetween(fromRad: number, toRad: number): number {
  return Math.atan2(Math.sin(toRad - fromRad), Math.cos(toRad - fromRad));
}

/** Null where, at every rest, the cup was surely more beside or behind the top edge than ahead of it. */
export function findPuttHeading(rests: Rest[], cup: Rest): PuttHeading | null {
  const travelRad = headingOf(cup.placeM);
  const straysRad = rests
    .map(({ headingRad }) => angleBetween(headingRad, travelRad))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  const pointedRad = straysRad.filter(
    (strayRad) => Math.abs(strayRad - straysRad[0]) < POINTED_WITHIN_RAD,
  );

  const lengthM = Math.hypot(cup.placeM.x, cup.placeM.y);
  const cupFromTopEdgeM = turnPoint({ x: 0, y: lengthM }, straysRad[0]);
  if (Math.abs(cupFromTopEdgeM.x) - cupFromTopEdgeM.y > 2 * Math.sqrt(cup.varianceM2)) return null;

  const pointingVariance = POINTING_DOUBT_RAD ** 2 / pointedRad.length;
  const travelVariance = cup.varianceM2 / lengthM ** 2;
  const pointingShare = travelVariance / (travelVariance + pointingVariance);
  const strayRad = mean(pointedRad);
  return {
    headingRad: travelRad - pointingShare * strayRad,
    doubtRad: Math.sqrt(Math.max(0, strayRad ** 2 - pointingVariance - travelVariance)),
  };
}
