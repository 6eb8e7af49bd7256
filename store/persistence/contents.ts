import { UNCALIBRATED } from '../calibration';
import type { CollectionName } from '../collections';
import { DEFAULT_SETTINGS } from '../settings';
import type { StoredData } from '../storedData';
import type { Change } from './change';
import {
  COLLECTION_NAMES,
  samplesKey,
  type StoredRecord,
  type StoredValues,
  type Write,
} from './format';
import { applyToPages, pageWrite, type Page } from './pages';

/** The stored data as it is laid out under its keys. Slope samples stay in storage. */
export interface Contents {
  pages: Record<CollectionName, Page[]>;
  values: StoredValues;
}

export function emptyContents(entitlement: StoredValues['entitlement']): Contents {
  return {
    pages: { reads: [], rounds: [], putts: [], speeds: [], tries: [], guesses: [] },
    values: { settings: DEFAULT_SETTINGS, calibration: UNCALIBRATED, entitlement },
  };
}

export function dataOf({ pages, values }: Contents): StoredData {
  const lists = COLLECTION_NAMES.map((name): [CollectionName, StoredRecord[]] => [
    name,
    pages[name].flatMap(({ records }) => records),
  ]);
  // A page holds only records that passed its own collection's schema.
  return { ...values, ...Object.fromEntries(lists) } as StoredData;
}

export function valueWrite(key: string, value: unknown): Write {
  return { key, text: value === null ? null : JSON.stringify(value) };
}

/** The contents after a change, and the writes that bring storage there. */
export function applyChange(
  before: Contents,
  change: Change,
): { contents: Contents; writes: Write[] } {
  const pages = { ...before.pages };
  const writes = Object.entries(change.samples).map(([readId, rows]) =>
    valueWrite(samplesKey(readId), rows),
  );
  for (const collectionChange of change.collections) {
    const { name } = collectionChange;
    pages[name] = applyToPages(before.pages[name], collectionChange);
    writes.push(...pages[name].filter((page) => !before.pages[name].includes(page)).map(pageWrite));
  }
  writes.push(...Object.entries(change.values).map(([name, value]) => valueWrite(name, value)));
  return { contents: { pages, values: { ...before.values, ...change.values } }, writes };
}
