import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AccessGate } from '@/components/access/AccessGate';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useAppSelector } from '@/store/hooks';
import { selectActiveScorecard } from '@/store/rounds';
import { ActiveRound } from './ActiveRound';
import { StartRound } from './StartRound';

export function RoundScreen(): ReactNode {
  const card = useAppSelector(selectActiveScorecard);
  const isFocused = useIsFocused();
  return (
    <AccessGate feature="round">
      {card ? (
        // The round appears under the finger that pressed Start, Resume or a key on a Result.
        <DoubleTapGuard step={isFocused ? 'shown' : 'hidden'} style={styles.page}>
          <ActiveRound card={card} />
        </DoubleTapGuard>
      ) : (
        <StartRound />
      )}
    </AccessGate>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
