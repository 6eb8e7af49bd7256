import type { Round } from '@/types/round';
import type { AppState } from './createStore';

export function selectActiveRound(state: AppState): Round | undefined {
  return state.rounds.findLast(({ status }) => status === 'active');
}
