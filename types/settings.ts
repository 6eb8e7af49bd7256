import { z } from 'zod';
import { readMethodSchema } from './read';

const unitsSchema = z.enum(['ft', 'm']);
export type Units = z.infer<typeof unitsSchema>;

export const settingsSchema = z.object({
  /** Null until the golfer chooses: the phone's region decides. */
  units: unitsSchema.nullable(),
  haptics: z.boolean(),
  crashReports: z.boolean(),
  freeReadsUsed: z.int().min(0).max(3),
  currentStimpFt: z.number().min(6).max(16),
  readMethod: readMethodSchema,
  guessFirst: z.boolean(),
  hasSeenIntro: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
