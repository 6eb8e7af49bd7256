import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';
import { dataErased, dataLoaded, type StoredData } from './storedData';

export type CollectionName = 'reads' | 'rounds' | 'putts' | 'speeds' | 'tries' | 'guesses';

type RecordOf<Name extends CollectionName> = StoredData[Name][number];

interface Collection<Item> {
  /** Replaces the records with these ids, and adds new ones at the end. */
  saved: ActionCreatorWithPayload<Item[]>;
  removed: ActionCreatorWithPayload<string[]>;
  reducer: Reducer<Item[]>;
}

function withSaved<Item extends { id: string }>(records: Item[], saved: Item[]): Item[] {
  const next = records.slice();
  for (const record of saved) {
    const index = next.findLastIndex(({ id }) => id === record.id);
    next[index === -1 ? next.length : index] = record;
  }
  return next;
}

/** Plain reducers rather than Immer's drafts, which visit every one of a golfer's years of putts. */
function createCollection<Name extends CollectionName>(name: Name): Collection<RecordOf<Name>> {
  const saved = createAction<RecordOf<Name>[]>(`${name}/saved`);
  const removed = createAction<string[]>(`${name}/removed`);
  const reducer: Reducer<RecordOf<Name>[]> = (records = [], action) => {
    if (saved.match(action)) return withSaved(records, action.payload);
    if (removed.match(action)) {
      const ids = new Set(action.payload);
      return records.filter(({ id }) => !ids.has(id));
    }
    if (dataLoaded.match(action)) return action.payload[name] ?? records;
    if (dataErased.match(action)) return [];
    return records;
  };
  return { saved, removed, reducer };
}

export const reads = createCollection('reads');
export const rounds = createCollection('rounds');
export const putts = createCollection('putts');
export const speeds = createCollection('speeds');
export const tries = createCollection('tries');
export const guesses = createCollection('guesses');
