/**
 * The putt's frame has the ball at the origin, y toward the cup, x to the golfer's right and z up,
 * all in metres. Grades are dz/dx and dz/dy.
 */
import { z } from 'zod';

export const slopeSampleSchema = z.object({
  /** Metres along the path that was surveyed. */
  s: z.number(),
  x: z.number(),
  y: z.number(),
  z: z.number(),
  gradeXPct: z.number(),
  gradeYPct: z.number(),
});
export type SlopeSample = z.infer<typeof slopeSampleSchema>;

/** How far a survey may be out, as standard deviations. The aim's range comes from these. */
const surveyDoubtSchema = z.object({
  sideGradePct: z.number().nonnegative(),
  lengthM: z.number().nonnegative(),
});
export type SurveyDoubt = z.infer<typeof surveyDoubtSchema>;

/** What a walk, a level read or the demo green knows about one putt. */
export interface Survey {
  /** Straight from ball to cup. */
  lengthM: number;
  samples: SlopeSample[];
  doubt: SurveyDoubt;
}

/** The way the ball curves. A putt that breaks left is aimed right of the cup. */
export const breakDirectionSchema = z.enum(['left', 'right', 'straight']);
export type BreakDirection = z.infer<typeof breakDirectionSchema>;

export const readMethodSchema = z.enum(['walk', 'level']);
export type ReadMethod = z.infer<typeof readMethodSchema>;

/** A read without its slope samples, which are stored apart and load on demand. */
export const readSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  roundPuttId: z.string().nullable(),
  isDemo: z.boolean(),
  method: readMethodSchema,
  lengthM: z.number().positive(),
  stimpFt: z.number().positive(),
  doubt: surveyDoubtSchema,
  breakCm: z.number(),
  /** From the cup's centre, positive to the right. */
  aimOffsetCm: z.number(),
  /** The true aim lies within this of `aimOffsetCm` nine times in ten. */
  aimRangeCm: z.number(),
  playsAsM: z.number(),
  breakDir: breakDirectionSchema,
  plumbDeg: z.number().nullable(),
  status: z.enum(['capturing', 'computed', 'failed']),
});
export type Read = z.infer<typeof readSchema>;

export interface PathPoint {
  timeS: number;
  x: number;
  y: number;
}

/** The putt that holes a survey at one green speed. */
export interface PuttSolution extends Pick<
  Read,
  'lengthM' | 'stimpFt' | 'breakCm' | 'aimOffsetCm' | 'aimRangeCm' | 'playsAsM' | 'breakDir'
> {
  /** The ball's way from its start to the cup. */
  path: PathPoint[];
  launchSpeedMps: number;
  /** How far past the cup a miss finishes. Over 0.45 m where no gentler putt drops. */
  overrunM: number;
  /** The cup's height above the ball. */
  riseM: number;
  /** The mean steepness along the line, whichever way it leans. */
  meanGradePct: number;
}

export interface SolvedPutt {
  survey: Survey;
  solution: PuttSolution;
}
