import type { ReactNode } from 'react';
import { AccessGate } from '@/components/access/AccessGate';
import { useAppSelector } from '@/store/hooks';
import { selectActiveScorecard } from '@/store/rounds';
import { ActiveRound } from './ActiveRound';
import { StartRound } from './StartRound';

export function RoundScreen(): ReactNode {
  const card = useAppSelector(selectActiveScorecard);
  return (
    <AccessGate feature="round">{card ? <ActiveRound card={card} /> : <StartRound />}</AccessGate>
  );
}
