import type { Work } from '@/lib/survey/walk/solve/work';

/** Short enough that a tap is answered at once, and long enough that the pauses cost little. */
const SLICE_MS = 50;

/** Runs work between frames of the screen. Returns the function that abandons it. */
export function runInSlices<Result>(
  work: Work<Result>,
  onProgress: (share: number) => void,
  onDone: (result: Result) => void,
): () => void {
  function runSlice(): void {
    const untilMs = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < untilMs) step = work.next();
    if (step.done) return onDone(step.value);
    timer = setTimeout(runSlice);
    onProgress(step.value);
  }

  let timer = setTimeout(runSlice);
  return () => clearTimeout(timer);
}
