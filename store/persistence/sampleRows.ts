/**
 * Slope samples are most of what is stored, and Android backs an app up only while it holds under
 * 25 MB. As rounded rows they take under a third of the room.
 */
import { z } from 'zod';
import type { SlopeSample } from '@/types/read';

/** A millimetre, or 0.001% of grade: finer than any survey. */
const STEPS_PER_UNIT = 1000;

export const sampleRowsSchema = z.array(z.array(z.number()).length(6));
export type SampleRows = z.infer<typeof sampleRowsSchema>;

export function toRows(samples: SlopeSample[]): SampleRows {
  return samples.map(({ s, x, y, z, gradeXPct, gradeYPct }) =>
    [s, x, y, z, gradeXPct, gradeYPct].map(
      (figure) => Math.round(figure * STEPS_PER_UNIT) / STEPS_PER_UNIT,
    ),
  );
}

export function fromRows(rows: SampleRows): SlopeSample[] {
  return rows.map(([s, x, y, z, gradeXPct, gradeYPct]) => ({ s, x, y, z, gradeXPct, gradeYPct }));
}

export function roundedAsStored(samples: SlopeSample[]): SlopeSample[] {
  return fromRows(toRows(samples));
}
