import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatAimPoint } from '@/lib/format/readWords';
import type { RolledGuess } from '@/lib/practice/rollGuess';
import { describeBreakSeen, describeFinish } from '@/lib/practice/words';
import type { PuttSolution } from '@/types/read';

interface Props {
  guess: RolledGuess;
  solution: PuttSolution;
}

export function GuessVerdict({ guess, solution }: Props): ReactNode {
  const units = useUnits();
  return (
    <Card accessible style={styles.card}>
      <Text variant="caps" tone="info">
        Your aim, dotted: {formatAimPoint(guess.aimOffsetCm, units)}
      </Text>
      <Text variant="row">{describeBreakSeen(guess.aimOffsetCm, solution)}</Text>
      <Text variant="hint" tone="secondary">
        {describeFinish(guess, solution.lengthM, units)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
