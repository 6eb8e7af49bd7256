import { useMemo, type ReactNode } from 'react';
import { GuessVerdict } from '@/components/practice/GuessVerdict';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { rollGuess } from '@/lib/practice/rollGuess';
import { describeBreakSeen } from '@/lib/practice/words';
import type { SolvedPutt } from '@/types/read';
import { Adjustments, type AdjustmentProps } from './Adjustments';
import { GreenMap } from './GreenMap';
import { ReadFigures } from './ReadFigures';
import { useIsCramped } from './useIsCramped';

interface Props extends SolvedPutt, AdjustmentProps {
  /** The golfer's own aim, if they guessed first. */
  guessOffsetCm?: number | null;
  header?: ReactNode;
  /** Goes under the read. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** The Result, for a real read and for the demo green alike. The aim never needs a scroll. */
export function ResultView({
  survey,
  solution,
  guessOffsetCm = null,
  header,
  children,
  footer,
  ...changes
}: Props): ReactNode {
  const isCramped = useIsCramped();
  const guess = useMemo(
    () => (guessOffsetCm === null ? undefined : rollGuess({ survey, solution }, guessOffsetCm)),
    [survey, solution, guessOffsetCm],
  );
  const figures = (
    <Card kind="hero">
      <ReadFigures
        solution={solution}
        announcedFirst={guess && describeBreakSeen(guess.aimOffsetCm, solution)}
      />
    </Card>
  );
  return (
    <Screen frame="header" footer={footer}>
      {header}
      {isCramped && figures}
      <GreenMap survey={survey} solution={solution} secondLine={guess} />
      {guess && <GuessVerdict guess={guess} solution={solution} />}
      {!isCramped && figures}
      <Adjustments solution={solution} {...changes} />
      {children}
    </Screen>
  );
}
