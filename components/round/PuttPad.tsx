import type { ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { Button } from '@/components/ui/Button';
import { GROW, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { formatDistance, spoken } from '@/lib/format/distance';
import {
  currentDraftOf,
  currentHoleOf,
  endHole,
  lieAt,
  logLeave,
  logLie,
  logOutcome,
  logSlope,
} from '@/lib/rounds/play';
import { askForLeave } from '@/lib/rounds/words';
import type { Scorecard } from '@/types/round';
import { DistanceGrid } from './DistanceGrid';
import { OutcomeCompass } from './OutcomeCompass';
import { KEY_GROWTH_LIMIT, PadKey } from './PadKey';
import { Prompt } from './Prompt';
import { SlopeChoices } from './SlopeChoices';
import { useRoundChange } from './useRoundChange';

/** Asks for the one thing that the putt in hand still lacks: its length, its outcome or its leave. */
export function PuttPad({ card }: { card: Scorecard }): ReactNode {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const change = useRoundChange(card.round.id);
  const hole = currentHoleOf(card);
  const draft = currentDraftOf(card);
  const pickUp = (): void => change((latest) => endHole(latest, 'pickUp'));

  if (!draft) {
    return (
      <>
        <Prompt spokenText={`Hole ${hole.number}. How long is the first putt?`}>
          How long is the first putt?
        </Prompt>
        <DistanceGrid
          kind="start"
          onDistance={(distanceM) => change((latest) => logLie(latest, lieAt(distanceM)))}
        />
        <Row>
          <Button kind="quiet" label="Pick up" onPress={pickUp} style={GROW} />
          <Button
            kind="quiet"
            label="Chip-in"
            onPress={() => change((latest) => endHole(latest, 'chipIn'))}
            style={GROW}
          />
        </Row>
      </>
    );
  }

  if (draft.miss) {
    return (
      <>
        <Prompt>{askForLeave(draft.miss)}</Prompt>
        <DistanceGrid
          kind="leave"
          onDistance={(leaveM) => change((latest, id) => logLeave(latest, leaveM, id))}
        />
      </>
    );
  }

  const putt = `Putt ${hole.putts.length + 1}`;
  const length = formatDistance(draft.lie.startDistM, units);
  // Large text stacks these choices, which would push the compass out of sight.
  const slope = (
    <SlopeChoices
      value={draft.lie.slopeBand}
      onChange={(band) => change((latest) => logSlope(latest, band))}
    />
  );
  return (
    <>
      <Prompt spokenText={`${putt} from ${spoken(length)}`}>{`${putt} from ${length}`}</Prompt>
      {!hasLargeText && slope}
      <OutcomeCompass
        onOutcome={(outcome) => change((latest, id) => logOutcome(latest, outcome, id))}
        lowerLeft={<CornerKey label="Pick up" onPress={pickUp} />}
        lowerRight={
          <CornerKey
            label="Given"
            onPress={() => change((latest, id) => logOutcome(latest, 'given', id))}
          />
        }
      />
      {hasLargeText && slope}
    </>
  );
}

function CornerKey({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <PadKey kind="quiet" spokenLabel={label} onPress={onPress}>
      <Text variant="button" tone="accent" centred maxFontSizeMultiplier={KEY_GROWTH_LIMIT}>
        {label}
      </Text>
    </PadKey>
  );
}
