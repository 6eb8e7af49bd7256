/**
 * The survey that a flawless walk would make of a known surface: three lanes of samples, 10 cm
 * apart along the line. `heightAt` takes and gives metres in the putt's frame.
 */
import type { SlopeSample, Survey, SurveyDoubt } from '@/types/read';

const SPACING_M = 0.1;
const LANES_M = [-0.3, 0, 0.3];
const NUDGE_M = 0.05;

export function surveySurface(
  heightAt: (x: number, y: number) => number,
  lengthM: number,
  doubt: SurveyDoubt = { sideGradePct: 0, lengthM: 0 },
): Survey {
  const sampleAt = (x: number, y: number): SlopeSample => ({
    s: y,
    x,
    y,
    z: heightAt(x, y) - heightAt(0, 0),
    gradeXPct: (100 * (heightAt(x + NUDGE_M, y) - heightAt(x - NUDGE_M, y))) / (2 * NUDGE_M),
    gradeYPct: (100 * (heightAt(x, y + NUDGE_M) - heightAt(x, y - NUDGE_M))) / (2 * NUDGE_M),
  });
  const stepCount = Math.max(1, Math.round(lengthM / SPACING_M));
  const samples = Array.from({ length: stepCount + 1 }, (_, step) =>
    LANES_M.map((x) => sampleAt(x, (lengthM * step) / stepCount)),
  ).flat();
  return { lengthM, samples, doubt };
}
