import { interpolate } from '@/lib/maths/scalar';

/** Long work that pauses often, so that a screen can draw. It yields the share that is done. */
export type Work<Result> = Generator<number, Result, void>;

/** Runs `work` as the part of some larger work that lies between two shares of it. */
export function* asPart<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield interpolate(from, to, step.value);
  }
}

/** `items.map(change)`, with a pause after each item. */
export function* mapInSteps<Item, Result>(
  items: Item[],
  change: (item: Item, index: number) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(change(item, results.length));
    yield results.length / items.length;
  }
  return results;
}
