import { z } from 'zod';

const speedPresetSchema = z.enum(['slow', 'medium', 'fast', 'tour']);
export type SpeedPreset = z.infer<typeof speedPresetSchema>;

export const speedMeasurementSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  method: z.enum(['roll', 'rollback', 'preset']),
  rollDistM: z.number().nullable(),
  v0Mps: z.number().nullable(),
  stimpFt: z.number().positive(),
  /** Null for a roll, and for a posted figure that was set by hand. */
  preset: speedPresetSchema.nullable(),
});
export type SpeedMeasurement = z.infer<typeof speedMeasurementSchema>;
