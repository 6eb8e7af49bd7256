import { isStep, type Step } from '../golfer/steps';
import type { LiveSimulator } from '../live/LiveSimulator';

const PREFIX = 'step-';

/** A screen that another covers stays in the page, hidden. */
function visibleStep(): Step | undefined {
  return [...document.querySelectorAll<HTMLElement>(`[data-testid^="${PREFIX}"]`)]
    .filter((prompt) => prompt.checkVisibility())
    .map((prompt) => prompt.dataset.testid?.slice(PREFIX.length) ?? '')
    .findLast(isStep);
}

/** Has the golfer do what each new prompt on the page asks. Returns the function that stops it. */
export function followPrompts(simulator: LiveSimulator): () => void {
  let shown: Step | undefined;
  function look(): void {
    const step = visibleStep();
    if (step === shown) return;
    shown = step;
    if (step) simulator.follow(step);
  }

  const observer = new MutationObserver(look);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['data-testid', 'aria-hidden'],
  });
  look();
  return () => observer.disconnect();
}
