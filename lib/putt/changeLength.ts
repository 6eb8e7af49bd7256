/** Corrects a survey's length, in metres in the putt's frame. The grades stay, stretched along the line. */
import type { Survey } from '@/types/read';

/** A length that a golfer has paced or taped is good to about this share of itself. */
const CORRECTED_LENGTH_DOUBT = 0.02;

export function changeLength(survey: Survey, lengthM: number): Survey {
  const stretch = lengthM / survey.lengthM;
  return {
    lengthM,
    doubt: { ...survey.doubt, lengthM: CORRECTED_LENGTH_DOUBT * lengthM },
    samples: survey.samples.map((sample) => ({
      ...sample,
      s: sample.s * stretch,
      y: sample.y * stretch,
      z: sample.z * stretch,
    })),
  };
}
