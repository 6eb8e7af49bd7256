import { useMemo, type ReactNode } from 'react';
import { useShownSelector } from '@/components/app/useShownSelector';
import { GuessFirstSwitch } from '@/components/practice/GuessFirstSwitch';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/ornaments';
import { practiceStats } from '@/lib/practice/practiceStats';
import { EyeCard } from './EyeCard';
import { MakeRateChart } from './MakeRateChart';
import { MissChart } from './MissChart';

export function PracticeStats(): ReactNode {
  const tries = useShownSelector((state) => state.tries);
  const guesses = useShownSelector((state) => state.guesses);
  const stats = useMemo(() => practiceStats(tries, guesses), [tries, guesses]);
  return (
    <>
      <SectionTitle>Practice</SectionTitle>
      <Card>
        <GuessFirstSwitch />
      </Card>
      <EyeCard eye={stats.eye} judgedGuessCount={stats.judgedGuessCount} />
      <MakeRateChart
        title="Tries made"
        rates={stats.byDistance}
        emptyMessage="Read a putt outside a round, then tap how each try at it finishes."
      />
      {tries.length > 0 && <MissChart subject="Tries" pattern={stats.misses} />}
    </>
  );
}
