import { sampleSeason } from './sampleSeason';

type History = ReturnType<typeof sampleSeason>;

/** A season with any number of reads. They repeat the season's own few, which saves solving them. */
export function longHistory(roundCount: number, readCount: number): History {
  const season = sampleSeason({ roundCount, keptReadCount: 0 });
  const copies = Array.from({ length: readCount }, (_, index) => {
    const read = season.reads[index % season.reads.length];
    return { read: { ...read, id: `${read.id}-${index}` }, samples: season.samples[read.id] };
  });
  return {
    ...season,
    reads: copies.map(({ read }) => read),
    samples: Object.fromEntries(copies.map(({ read, samples }) => [read.id, samples])),
  };
}
