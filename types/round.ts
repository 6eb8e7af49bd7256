import { z } from 'zod';
import { breakDirectionSchema } from './read';

const holeSchema = z.int().min(1).max(18);

export const roundSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  courseName: z.string().nullable(),
  status: z.enum(['active', 'finished']),
  stimpFt: z.number().positive(),
  /** Log only keeps to Rule 4.3a: it offers no read, plumb or live strokes gained. */
  mode: z.enum(['withReads', 'logOnly']),
  startHole: holeSchema,
  currentHole: holeSchema,
  /** Holes that ended without a made or given putt. */
  holeEndings: z.array(z.object({ hole: holeSchema, ending: z.enum(['chipIn', 'pickUp']) })),
});
export type Round = z.infer<typeof roundSchema>;

export const slopeBandSchema = z.enum(['flat', 'moderate', 'severe']);
export type SlopeBand = z.infer<typeof slopeBandSchema>;

export const puttOutcomeSchema = z.enum(['made', 'given', 'short', 'long', 'left', 'right']);
export type PuttOutcome = z.infer<typeof puttOutcomeSchema>;

export const puttSchema = z.object({
  id: z.string(),
  roundId: z.string(),
  hole: holeSchema,
  /** Counts from 1 on each hole. */
  seq: z.int().min(1),
  startDistM: z.number().positive(),
  /** Null where the slope is unknown. */
  slopeBand: slopeBandSchema.nullable(),
  /** Null unless the putt was read. */
  breakDir: breakDirectionSchema.nullable(),
  outcome: puttOutcomeSchema,
  /** 0 when made or given. */
  leaveDistM: z.number().nonnegative(),
  /** Strokes gained against a tour putter. */
  sg: z.number(),
});
export type Putt = z.infer<typeof puttSchema>;
