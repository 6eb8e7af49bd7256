import { z } from 'zod';

/** What the phone reads on true level: its accelerometer's offset, camera bump and case. */
const levelCalibrationSchema = z.object({
  offsetXMps2: z.number(),
  offsetYMps2: z.number(),
});
export type LevelCalibration = z.infer<typeof levelCalibrationSchema>;

/** What the app has learnt about this phone. Each part is null until it has been measured. */
export const calibrationSchema = z.object({
  level: levelCalibrationSchema.nullable(),
});
export type Calibration = z.infer<typeof calibrationSchema>;
