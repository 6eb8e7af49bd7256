import { useState, type ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { Button } from '@/components/ui/Button';
import { Choices, type Choice } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/format/distance';
import { parsePuttDistance } from '@/lib/rounds/distances';
import { deletePutt, editPutt } from '@/lib/rounds/edit';
import { holeOf, isMiss } from '@/lib/rounds/holes';
import { OUTCOME_LABELS } from '@/lib/rounds/words';
import type { Outcome } from '@/types/outcome';
import type { Putt, PuttOutcome, Scorecard } from '@/types/round';
import { DistanceField } from './DistanceField';
import { SlopeChoices } from './SlopeChoices';
import { useRoundChange } from './useRoundChange';

function choicesOf(outcomes: PuttOutcome[]): Choice<PuttOutcome>[] {
  return outcomes.map((value) => ({ value, label: OUTCOME_LABELS[value] }));
}

const HOLED_CHOICES = choicesOf(['made', 'given']);
const MISS_CHOICES = choicesOf(['short', 'long', 'left', 'right']);

interface TypedDistance {
  text: string;
  setText: (text: string) => void;
  parsed: Outcome<number, string>;
}

/** An untouched field keeps its exact distance, which its rounded text would shift. */
function useTypedDistance(storedM: number): TypedDistance {
  const units = useUnits();
  const storedText = storedM > 0 ? formatDistance(storedM, units) : null;
  const [text, setText] = useState(storedText ?? '');
  if (text === storedText) return { text, setText, parsed: { ok: true, value: storedM } };
  return { text, setText, parsed: parsePuttDistance(text, units) };
}

interface Props {
  card: Scorecard;
  putt: Putt;
  onClose: () => void;
}

export function PuttEditor({ card, putt, onClose }: Props): ReactNode {
  const change = useRoundChange(putt.roundId);
  const start = useTypedDistance(putt.startDistM);
  const leave = useTypedDistance(putt.leaveDistM);
  const [outcome, setOutcome] = useState(putt.outcome);
  const [slopeBand, setSlopeBand] = useState(putt.slopeBand);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const hadDropped = !isMiss(putt.outcome);
  const hasLaterPutts = putt.seq < holeOf(card, putt.hole).putts.length;
  const errorOf = ({ parsed }: TypedDistance): string | null =>
    hasTriedSaving && !parsed.ok ? parsed.problem : null;

  function save(): void {
    setHasTriedSaving(true);
    const left: Outcome<number, string> = isMiss(outcome) ? leave.parsed : { ok: true, value: 0 };
    if (!start.parsed.ok || !left.ok) return;
    const edit = { startDistM: start.parsed.value, leaveDistM: left.value, outcome, slopeBand };
    change((latest, id) => editPutt(latest, putt, edit, id));
    onClose();
  }

  function remove(): void {
    change((latest) => deletePutt(latest, putt));
    onClose();
  }

  return (
    <Sheet title={`Hole ${putt.hole}, putt ${putt.seq}`} onClose={onClose}>
      <DistanceField
        label="Length"
        value={start.text}
        error={errorOf(start)}
        onChangeText={start.setText}
      />
      <Text variant="caps" tone="secondary">
        Outcome
      </Text>
      <Choices label="Holed" choices={HOLED_CHOICES} value={outcome} onChange={setOutcome} />
      <Choices label="Missed" choices={MISS_CHOICES} value={outcome} onChange={setOutcome} />
      {isMiss(outcome) && (
        <DistanceField
          label="Leave"
          value={leave.text}
          error={errorOf(leave)}
          onChangeText={leave.setText}
        />
      )}
      {isMiss(outcome) && hadDropped && (
        <Note>A made putt from the leave will follow this one.</Note>
      )}
      {!isMiss(outcome) && hasLaterPutts && <Note>The putts after this one will be removed.</Note>}
      <Text variant="caps" tone="secondary">
        Slope, if known
      </Text>
      <SlopeChoices value={slopeBand} onChange={setSlopeBand} />
      <Button label="Save putt" onPress={save} />
      <Button kind="danger" label="Delete putt" onPress={remove} />
      {hadDropped && putt.seq > 1 && (
        <Note>{`If you delete it, putt ${putt.seq - 1} counts as made.`}</Note>
      )}
    </Sheet>
  );
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text variant="hint" tone="secondary">
      {children}
    </Text>
  );
}
