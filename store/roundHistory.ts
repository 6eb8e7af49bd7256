import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Scorecard } from '@/types/round';
import { dataErased } from './storedData';

/** Each round's card as it stood before each change since launch, oldest first, by the round's id. */
type RoundHistory = Partial<Record<string, Scorecard[]>>;

export const roundHistorySlice = createSlice({
  name: 'roundHistory',
  initialState: (): RoundHistory => ({}),
  reducers: {
    cardRemembered(history, { payload: card }: PayloadAction<Scorecard>) {
      (history[card.round.id] ??= []).push(card);
    },
    latestCardForgotten(history, { payload: roundId }: PayloadAction<string>) {
      history[roundId]?.pop();
    },
    roundForgotten(history, { payload: roundId }: PayloadAction<string>) {
      delete history[roundId];
    },
  },
  extraReducers: (builder) => builder.addCase(dataErased, () => ({})),
});

export const { cardRemembered, latestCardForgotten, roundForgotten } = roundHistorySlice.actions;
