import type { SlopeSample } from '@/types/read';
import { answerRead, type ReadAnswer } from '../answer';

interface ExactSamples {
  lengthM: number;
  stimpFt: number;
  samples: SlopeSample[];
}

export function replay({ lengthM, stimpFt, samples }: ExactSamples): ReadAnswer {
  return answerRead({ lengthM, samples, doubt: { sideGradePct: 0, lengthM: 0 } }, stimpFt);
}
