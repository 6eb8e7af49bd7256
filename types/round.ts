import { z } from 'zod';
import { breakDirectionSchema } from './read';

const holeSchema = z.int().min(1).max(18);

const slopeBandSchema = z.enum(['flat', 'moderate', 'severe']);
export type SlopeBand = z.infer<typeof slopeBandSchema>;

export const puttOutcomeSchema = z.enum(['made', 'given', 'short', 'long', 'left', 'right']);
export type PuttOutcome = z.infer<typeof puttOutcomeSchema>;

const missSchema = puttOutcomeSchema.exclude(['made', 'given']);
export type Miss = z.infer<typeof missSchema>;

/** What is known of a putt before it is struck. */
const lieSchema = z.object({
  startDistM: z.number().positive(),
  /** Null where the slope is unknown. */
  slopeBand: slopeBandSchema.nullable(),
  /** Null unless a read was sure of it. */
  breakDir: breakDirectionSchema.nullable(),
  /** Null unless the putt was read. The read may have been deleted since. */
  readId: z.string().nullable(),
});
export type Lie = z.infer<typeof lieSchema>;

export const puttSchema = lieSchema.extend({
  id: z.string(),
  roundId: z.string(),
  hole: holeSchema,
  /** Counts from 1 on each hole. */
  seq: z.int().min(1),
  outcome: puttOutcomeSchema,
  /** 0 when made or given. */
  leaveDistM: z.number().nonnegative(),
  /** Strokes gained against a tour putter. */
  sg: z.number(),
});
export type Putt = z.infer<typeof puttSchema>;

/** How a hole ended without a made or given putt. */
const holeEndingSchema = z.enum(['chipIn', 'pickUp']);
export type HoleEnding = z.infer<typeof holeEndingSchema>;

/** A putt that is partly logged. With a `miss`, it lacks only its leave. */
const draftSchema = z.object({ hole: holeSchema, lie: lieSchema, miss: missSchema.nullable() });
export type Draft = z.infer<typeof draftSchema>;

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
  holeEndings: z.array(z.object({ hole: holeSchema, ending: holeEndingSchema })),
  /** Stored, so that a round resumes on the very tap where it stopped. */
  draft: draftSchema.nullable(),
});
export type Round = z.infer<typeof roundSchema>;

/** A round with its own putts, in any order. */
export interface Scorecard {
  round: Round;
  putts: Putt[];
}
