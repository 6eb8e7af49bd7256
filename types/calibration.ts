import { z } from 'zod';

/** What the phone reads on true level: its accelerometer's offset, camera bump and case. */
const levelCalibrationSchema = z.object({
  offsetXMps2: z.number(),
  offsetYMps2: z.number(),
  /** The accelerometer's share alone, which is all that applies with the phone in the hand. */
  sensorOffsetMps2: z.tuple([z.number(), z.number(), z.number()]),
});
export type LevelCalibration = z.infer<typeof levelCalibrationSchema>;

/** The camera as a walk sees it. `lib/survey/walk/solve/camera.ts` gives the model. */
const walkCameraSchema = z.object({
  focalLengthInWidths: z.number().positive(),
  distortion: z.number(),
  readoutS: z.number(),
  stabiliserShare: z.number(),
  tiltXRad: z.number(),
  tiltYRad: z.number(),
});
export type WalkCamera = z.infer<typeof walkCameraSchema>;

/** What a walk there and back shows of the phone, so that a later one can be read at the cup. */
const walkCalibrationSchema = z.object({
  camera: walkCameraSchema,
  forceOffsetMps2: z.tuple([z.number(), z.number(), z.number()]),
});
export type WalkCalibration = z.infer<typeof walkCalibrationSchema>;

/** What the app has learnt about this phone. Each part is null until it has been measured. */
export const calibrationSchema = z.object({
  level: levelCalibrationSchema.nullable(),
  walk: walkCalibrationSchema.nullable(),
});
export type Calibration = z.infer<typeof calibrationSchema>;
