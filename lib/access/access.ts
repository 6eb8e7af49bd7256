import type { Round } from '@/types/round';
import { isEntitled, type PlanStatus } from './plan';

export const FREE_READS = 3;

/** What can be closed to a golfer. The demo green, green speed, saved reads and recaps never are. */
export type Feature = 'read' | 'plumb' | 'round' | 'stats';

export type Access = 'open' | 'needsPlan' | 'logOnly';

interface Standing {
  plan: PlanStatus;
  freeReadsUsed: number;
  /** Null unless a round is in progress. */
  roundMode: Round['mode'] | null;
}

/** The one rule that every tab, button and link asks. */
export function decideAccess(feature: Feature, standing: Standing): Access {
  const measuresSlope = feature === 'read' || feature === 'plumb';
  if (measuresSlope && standing.roundMode === 'logOnly') return 'logOnly';

  const isFree: Record<Feature, boolean> = {
    read: standing.freeReadsUsed < FREE_READS,
    // The plumb belongs to a read that has already been allowed.
    plumb: true,
    // A lapse never locks a golfer out on the 12th green.
    round: standing.roundMode !== null,
    stats: false,
  };
  return isFree[feature] || isEntitled(standing.plan) ? 'open' : 'needsPlan';
}
