/** The stored format, which `docs/storage.md` describes. */
import type { z } from 'zod';
import { guessSchema, practiceTrySchema } from '@/types/practice';
import { readSchema } from '@/types/read';
import { puttSchema, roundSchema } from '@/types/round';
import { speedMeasurementSchema } from '@/types/speed';
import type { CollectionName } from '../collections';
import type { StoredData } from '../storedData';

export const FORMAT_VERSION = 1;

export const VERSION_KEY = 'formatVersion';
export const JOURNAL_KEY = 'journal';

/** The journal's whole text while Delete all data is under way. */
export const ERASING = '"erasing"';

export interface StoredRecord {
  id: string;
}

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<StoredData[Name][number]> } = {
  reads: readSchema,
  rounds: roundSchema,
  putts: puttSchema,
  speeds: speedMeasurementSchema,
  tries: practiceTrySchema,
  guesses: guessSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** The parts that are one value, each under a key of its own name. */
export const VALUE_NAMES = ['settings', 'calibration', 'entitlement'] as const;
export type StoredValues = Omit<StoredData, CollectionName>;

/** One call to storage. Without text it removes the key. */
export interface Write {
  key: string;
  text: string | null;
}

/** `putts`, then `putts.2`, `putts.3` and so on. */
export function pageKey(name: CollectionName, pageNumber: number): string {
  return pageNumber === 1 ? name : `${name}.${pageNumber}`;
}

/** In rising order. A page that was emptied leaves a gap. */
export function pageNumbersAmong(keys: readonly string[], name: CollectionName): number[] {
  return keys
    .filter((key) => key.startsWith(name))
    .map((key) => (key === name ? 1 : Number(key.slice(`${name}.`.length))))
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
}

export function samplesKey(readId: string): string {
  return `samples.${readId}`;
}

/** Where the text of a damaged value is kept. */
export function sideKey(key: string, foundAt: Date): string {
  return `damaged.${key}.${foundAt.getTime()}`;
}
