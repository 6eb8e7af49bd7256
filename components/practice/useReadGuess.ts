import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { guessMade, selectGuess } from '@/store/practice';
import type { Read } from '@/types/read';

export interface GuessFlow {
  /** True while the read must stay hidden. */
  isGuessing: boolean;
  guessOffsetCm: number | null;
  /** Shows the read. Null skips the guess. */
  reveal: (guessOffsetCm: number | null) => void;
}

/** Whether to guess is settled as the Result opens, so a read that has been seen is never guessed at. */
export function useReadGuess(read: Read, isFresh: boolean): GuessFlow {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.settings.guessFirst);
  const guess = useAppSelector((state) => selectGuess(state, read.id));
  const isFromEarlierLaunch = useAppSelector((state) => state.samples[read.id] === undefined);
  const [isGuessing, setIsGuessing] = useState(isOn && isFresh && !isFromEarlierLaunch && !guess);

  function reveal(guessOffsetCm: number | null): void {
    if (guessOffsetCm !== null) dispatch(guessMade(read, guessOffsetCm));
    setIsGuessing(false);
  }

  return { isGuessing, guessOffsetCm: guess?.guessOffsetCm ?? null, reveal };
}
