import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { clearHole } from '@/lib/rounds/edit';
import { nextOpenHoleOf } from '@/lib/rounds/play';
import { useAppDispatch } from '@/store/hooks';
import { holeChosen } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';
import { Prompt } from './Prompt';
import { useRoundChange } from './useRoundChange';

interface Props {
  card: Scorecard;
  onFinish: () => void;
}

/** Takes the pad's place on a hole that is over. */
export function ClosedHolePad({ card, onFinish }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const change = useRoundChange(card.round.id);
  const { currentHole } = card.round;
  const next = nextOpenHoleOf(card);
  return (
    <>
      <Prompt>{next ? `Hole ${currentHole} is logged` : 'All 18 holes are logged'}</Prompt>
      <Button
        kind="quiet"
        label={`Clear hole ${currentHole}`}
        onPress={() => change((latest) => clearHole(latest, currentHole))}
      />
      {next ? (
        <Button
          label={`Go to hole ${next.number}`}
          onPress={() => dispatch(holeChosen(card, next.number))}
        />
      ) : (
        <Button label="Finish round" icon="flag" onPress={onFinish} />
      )}
    </>
  );
}
