import { useState, type ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { DistanceField } from '@/components/round/DistanceField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';
import { formatDistance } from '@/lib/format/distance';
import { parseDistance } from '@/lib/format/parseDistance';

interface Props {
  lengthM: number;
  onChange: (lengthM: number) => void;
  onClose: () => void;
}

export function LengthSheet({ lengthM, onChange, onClose }: Props): ReactNode {
  const units = useUnits();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submit(): void {
    const length = parseDistance(text, units, {
      shortestM: SHORTEST_READ_M,
      longestM: LONGEST_READ_M,
    });
    if (!length.ok) return setError(length.problem);
    onChange(length.value);
    onClose();
  }

  return (
    <Sheet title="Correct the length" onClose={onClose}>
      <Text tone="secondary">
        Read as {formatDistance(lengthM, units)}. If you paced it, enter yours.
      </Text>
      <DistanceField
        autoFocus
        label={`Ball to cup (${units})`}
        maxLength={24}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label="Use this length" onPress={submit} />
    </Sheet>
  );
}
