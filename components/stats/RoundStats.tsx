import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useShownSelector } from '@/components/app/useShownSelector';
import { Button } from '@/components/ui/Button';
import { Choices, type Choice } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/ornaments';
import type { Baseline } from '@/lib/rounds/expectedPutts';
import { seasonStats } from '@/lib/stats/seasonStats';
import { BASELINE_WORDS } from '@/lib/stats/words';
import { selectPastScorecards } from '@/store/rounds';
import { Headline } from './Headline';
import { MakeRateChart } from './MakeRateChart';
import { MissChart } from './MissChart';
import { Trend } from './Trend';
import { WorkOnList } from './WorkOnList';

const ROUND_COUNTS: Choice<number>[] = [
  { value: 5, label: 'Last 5' },
  { value: 20, label: 'Last 20' },
  { value: Infinity, label: 'All' },
];

const BASELINES: Choice<Baseline>[] = [
  { value: 'tour', label: BASELINE_WORDS.tour.label },
  { value: 'scratch', label: BASELINE_WORDS.scratch.label, detail: 'approx.' },
  { value: 'nineties', label: BASELINE_WORDS.nineties.label, detail: 'approx.' },
];

export function RoundStats(): ReactNode {
  const cards = useShownSelector(selectPastScorecards);
  const [roundCount, setRoundCount] = useState(20);
  const [baseline, setBaseline] = useState<Baseline>('tour');
  const stats = useMemo(
    () => seasonStats(cards, { roundCount, baseline }),
    [cards, roundCount, baseline],
  );

  if (!stats) {
    return (
      <Notice
        icon="stats-chart-outline"
        title="No rounds yet"
        message="Finish a round to see your strokes gained, your make rates and what to work on."
      >
        <Button label="Play a round" icon="golf" onPress={() => router.navigate('/round')} />
      </Notice>
    );
  }
  return (
    <>
      <Choices label="Rounds" choices={ROUND_COUNTS} value={roundCount} onChange={setRoundCount} />
      <Headline stats={stats} baseline={baseline}>
        <Choices label="Compare with" choices={BASELINES} value={baseline} onChange={setBaseline} />
      </Headline>
      <SectionTitle>Work on</SectionTitle>
      <WorkOnList workOn={stats.workOn} />
      <SectionTitle>Trend</SectionTitle>
      <Trend trend={stats.trend} baseline={baseline} />
      <SectionTitle>Putts made</SectionTitle>
      <MakeRateChart
        title="By distance"
        rates={stats.byDistance}
        emptyMessage="Every putt so far was given. Hole some out to see your make rates."
      />
      <MakeRateChart
        title="By slope"
        rates={stats.bySlope}
        emptyMessage="Read a putt in a round, or note its slope as you log it, to see it here."
      />
      <SectionTitle>Misses</SectionTitle>
      <MissChart subject="Putts" pattern={stats.misses} />
    </>
  );
}
