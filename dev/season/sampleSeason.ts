import { subDays } from 'date-fns/subDays';
import type { Band } from '@/lib/stats/bandGroups';
import type { StoredData } from '@/store/storedData';
import type { SlopeSample } from '@/types/read';
import { Random } from '../simulator/random';
import { samplePractice } from './samplePractice';
import { solveRead } from './sampleReads';
import { sampleRound } from './sampleRound';

const DAYS_BETWEEN_ROUNDS = 4;

interface SeasonPlan {
  roundCount: number;
  seed?: number;
  /** The band where the golfer wastes three putts in ten. */
  weakness?: Band;
  /** How many of the rounds' latest reads the golfer has kept. Each takes a solve to make. */
  keptReadCount?: number;
  /** The golfer practises one putt before each of this many of the latest rounds. */
  practisedPuttCount?: number;
  endsAt?: Date;
}

interface Season extends Pick<StoredData, 'rounds' | 'putts' | 'reads' | 'tries' | 'guesses'> {
  /** By the read's id. */
  samples: Record<string, SlopeSample[]>;
}

function lastOf<Item>(items: Item[], count: number): Item[] {
  return items.slice(Math.max(0, items.length - count));
}

/** A simulated golfer's finished rounds and practice. The same plan gives the same season. */
export function sampleSeason({
  roundCount,
  seed = 1,
  weakness,
  keptReadCount = 20,
  practisedPuttCount = 20,
  endsAt = new Date('2026-10-01T09:00:00Z'),
}: SeasonPlan): Season {
  const random = new Random(seed);
  const cards = Array.from({ length: roundCount }, (_, index) => {
    const startedAt = subDays(endsAt, (roundCount - index) * DAYS_BETWEEN_ROUNDS);
    return sampleRound(index + 1, startedAt, random, weakness);
  });
  const practices = lastOf(cards, practisedPuttCount).map(({ round }, index, { length }) =>
    samplePractice(`${round.id}-practice`, round.startedAt, index / length, random),
  );

  const readPutts = cards.flatMap((card) => card.readPutts);
  const roundReads = lastOf(readPutts, keptReadCount).map(solveRead);
  const reads = [...practices, ...roundReads].sort(
    (first, second) => Date.parse(first.read.createdAt) - Date.parse(second.read.createdAt),
  );
  return {
    rounds: cards.map(({ round }) => round),
    putts: cards.flatMap(({ putts }) => putts),
    reads: reads.map(({ read }) => read),
    samples: Object.fromEntries(reads.map(({ read, samples }) => [read.id, samples])),
    tries: practices.flatMap(({ tries }) => tries),
    guesses: practices.map(({ guess }) => guess),
  };
}
