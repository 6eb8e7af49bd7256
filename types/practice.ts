import { z } from 'zod';
import { breakDirectionSchema } from './read';
import { puttOutcomeSchema } from './round';

/** One try at a read putt outside a round. */
export const practiceTrySchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  readId: z.string(),
  lengthM: z.number().positive(),
  /** Null where the read was too close to call. */
  breakDir: breakDirectionSchema.nullable(),
  outcome: puttOutcomeSchema.exclude(['given']),
});
export type PracticeTry = z.infer<typeof practiceTrySchema>;

/** The golfer's own aim on a real green, beside the read that it was made before. */
export const guessSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  readId: z.string(),
  guessOffsetCm: z.number(),
  aimOffsetCm: z.number(),
  aimRangeCm: z.number(),
});
export type Guess = z.infer<typeof guessSchema>;
