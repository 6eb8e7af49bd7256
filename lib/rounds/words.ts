import { format } from 'date-fns/format';
import type { Miss, PuttOutcome, Round, Scorecard } from '@/types/round';
import type { Hole } from './holes';
import { formatStrokesGained } from './strokesGained';
import { roundTotals, type RoundTotals } from './totals';

export const OUTCOME_LABELS: Record<PuttOutcome, string> = {
  made: 'Made',
  given: 'Given',
  short: 'Short',
  long: 'Long',
  left: 'Left',
  right: 'Right',
};

/** "1 putt" or "2 putts". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function roundTitle({ courseName, startedAt }: Round): string {
  return courseName ?? `${format(startedAt, 'EEEE')}’s round`;
}

export function roundDate({ startedAt }: Round): string {
  return format(startedAt, 'd MMM yyyy');
}

export function describeTotals({ holeCount, puttCount }: RoundTotals): string {
  return `${counted(holeCount, 'hole')}, ${counted(puttCount, 'putt')}`;
}

/** A round in play. Log only keeps its strokes gained for the recap. */
export function describeProgress(card: Scorecard): string {
  const totals = roundTotals(card);
  const isLogOnly = card.round.mode === 'logOnly';
  return `${describeTotals(totals)} · ${isLogOnly ? 'Log only' : `${formatStrokesGained(totals.sg)} vs tour`}`;
}

export function askForLeave(miss: Miss): string {
  return `Missed ${miss}. How far from the cup?`;
}

export function describeHole({ status, putts }: Hole): string {
  const count = counted(putts.length, 'putt');
  return {
    notPlayed: 'not played',
    unfinished: `unfinished after ${count}`,
    holed: count,
    chipIn: 'chipped in',
    pickUp: putts.length > 0 ? `picked up after ${count}` : 'picked up',
  }[status];
}

/** What a scorecard's box holds. */
export function holeMark({ status, putts }: Hole): string {
  return {
    notPlayed: '–',
    unfinished: `${putts.length}+`,
    holed: `${putts.length}`,
    chipIn: '0',
    pickUp: putts.length > 0 ? `${putts.length}P` : 'P',
  }[status];
}
