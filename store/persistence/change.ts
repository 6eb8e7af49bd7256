import { z } from 'zod';
import { entitlementSchema } from '@/types/billing';
import { calibrationSchema } from '@/types/calibration';
import { settingsSchema } from '@/types/settings';
import type { CollectionName } from '../collections';
import type { StoredData } from '../storedData';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  VALUE_NAMES,
  type StoredRecord,
  type StoredValues,
} from './format';
import { sampleRowsSchema, type SampleRows } from './sampleRows';

export interface CollectionChange {
  name: CollectionName;
  removedIds: string[];
  replaced: StoredRecord[];
  appended: StoredRecord[];
}

/** What one save alters, and what the journal holds. Applying it twice is the same as once. */
export interface Change {
  collections: CollectionChange[];
  values: Partial<StoredValues>;
  /** By the read's id. Null removes them. */
  samples: Record<string, SampleRows | null>;
}

export const changeSchema: z.ZodType<Change> = z.object({
  collections: z.array(
    z.union(
      COLLECTION_NAMES.map((name) =>
        z.object({
          name: z.literal(name),
          removedIds: z.array(z.string()),
          replaced: z.array(RECORD_SCHEMAS[name]),
          appended: z.array(RECORD_SCHEMAS[name]),
        }),
      ),
    ),
  ),
  values: z.object({
    settings: settingsSchema.optional(),
    calibration: calibrationSchema.optional(),
    entitlement: entitlementSchema.nullish(),
  }),
  samples: z.record(z.string(), sampleRowsSchema.nullable()),
});

/** Walks both lists in step. Records are never mutated, so an altered one is another object. */
function collectionChange(
  name: CollectionName,
  before: StoredRecord[],
  after: StoredRecord[],
): CollectionChange {
  const removedIds: string[] = [];
  const replaced: StoredRecord[] = [];
  let keptCount = 0;
  for (const record of before) {
    const counterpart: StoredRecord | undefined = after[keptCount];
    if (counterpart?.id !== record.id) {
      removedIds.push(record.id);
      continue;
    }
    if (counterpart !== record) replaced.push(counterpart);
    keptCount++;
  }
  return { name, removedIds, replaced, appended: after.slice(keptCount) };
}

export function changedCollections(before: StoredData, after: StoredData): CollectionChange[] {
  return COLLECTION_NAMES.filter((name) => before[name] !== after[name]).map((name) =>
    collectionChange(name, before[name], after[name]),
  );
}

export function changedValues(before: StoredValues, after: StoredValues): Partial<StoredValues> {
  const names = VALUE_NAMES.filter((name) => before[name] !== after[name]);
  return Object.fromEntries(names.map((name) => [name, after[name]]));
}

/** The reads that are gone, and not merely moved to the end of the list. */
export function deletedReadIds(collections: CollectionChange[]): string[] {
  const change = collections.find(({ name }) => name === 'reads');
  if (!change) return [];
  const movedIds = new Set(change.appended.map(({ id }) => id));
  return change.removedIds.filter((id) => !movedIds.has(id));
}
