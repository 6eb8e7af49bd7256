import type { ProblemText } from '@/components/capture/CaptureProblem';

/** It runs from the capture's last tap, since a long walk alone takes this long. */
const READ_LIMIT_MS = 20_000;

export function isPastReadLimit(lastTapAt: Date, now: Date): boolean {
  return now.getTime() - lastTapAt.getTime() > READ_LIMIT_MS;
}

export const TOOK_TOO_LONG: ProblemText = {
  icon: 'hourglass-outline',
  title: 'Couldn’t read – try again',
  message: 'Working out this putt took over 20 seconds. Nothing was saved or counted.',
};
