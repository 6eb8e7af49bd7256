import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import type { SolvedPutt } from '@/types/read';
import { Adjustments, type AdjustmentProps } from './Adjustments';
import { GreenMap } from './GreenMap';
import { ReadFigures } from './ReadFigures';

interface Props extends SolvedPutt, AdjustmentProps {
  header?: ReactNode;
  footer?: ReactNode;
}

/** The Result, for a real read and for the demo green alike. */
export function ResultView({ survey, solution, header, footer, ...changes }: Props): ReactNode {
  return (
    <Screen frame="header" footer={footer}>
      {header}
      <GreenMap survey={survey} solution={solution} />
      <Card kind="hero">
        <ReadFigures solution={solution} />
      </Card>
      <Adjustments solution={solution} {...changes} />
    </Screen>
  );
}
