import { useState, type ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatDistance } from '@/lib/format/distance';
import { formatAimPoint } from '@/lib/format/readWords';
import { aimStepsFor, nearestAimCm } from '@/lib/practice/aimSteps';
import type { SlopeSample } from '@/types/read';
import { GuessMap } from './GuessMap';
import type { GuessFlow } from './useReadGuess';

interface Props {
  lengthM: number;
  stimpFt: number;
  /** For the demo green only, where there is no real slope to look at. */
  shownSlope?: SlopeSample[];
  header?: ReactNode;
  onReveal: GuessFlow['reveal'];
}

/** Stands in the Result's place. It is never handed the read, so it can't give it away. */
export function GuessView({ lengthM, stimpFt, shownSlope, header, onReveal }: Props): ReactNode {
  const units = useUnits();
  const [aimOffsetCm, setAimOffsetCm] = useState(0);
  const steps = aimStepsFor(lengthM, units);
  useAnnouncement('Guess first. Where would you aim?');

  const actions = (
    <Row>
      <Button kind="quiet" label="Skip" onPress={() => onReveal(null)} />
      <Button label="Reveal" onPress={() => onReveal(aimOffsetCm)} style={GROW} />
    </Row>
  );

  return (
    <Screen frame="header" footer={actions}>
      {header}
      <GuessMap
        lengthM={lengthM}
        shownSlope={shownSlope}
        aimOffsetCm={aimOffsetCm}
        onAim={(offsetCm) => setAimOffsetCm(nearestAimCm(offsetCm, steps))}
      />
      <Card kind="hero">
        <Text role="heading" variant="caps" tone="secondary" centred>
          Where would you aim?
        </Text>
        <Stepper
          label="aim"
          isSideways
          value={aimOffsetCm}
          step={steps.stepCm}
          least={-steps.widestCm}
          most={steps.widestCm}
          format={(offsetCm) => formatAimPoint(offsetCm, units)}
          onChange={setAimOffsetCm}
        />
        <Text variant="hint" tone="secondary" centred>
          {formatDistance(lengthM, units)} putt at green speed {stimpFt}.{' '}
          {shownSlope ? 'Arrows point downhill.' : 'Read it by eye.'} Drag across the map to aim.
        </Text>
      </Card>
    </Screen>
  );
}
