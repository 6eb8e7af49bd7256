import { z } from 'zod';
import { entitlementSchema } from '@/types/billing';
import { calibrationSchema } from '@/types/calibration';
import type { KeyValueStorage } from '@/types/services';
import { settingsSchema } from '@/types/settings';
import { changeSchema, type Change } from './change';
import { emptyContents, valueWrite, type Contents } from './contents';
import { decodeFields, decodeRecords, decodeWhole, type Decoded } from './decode';
import {
  COLLECTION_NAMES,
  ERASING,
  FORMAT_VERSION,
  JOURNAL_KEY,
  pageKey,
  pageNumbersAmong,
  RECORD_SCHEMAS,
  sideKey,
  VERSION_KEY,
  type StoredRecord,
  type Write,
} from './format';

interface Found {
  contents: Contents;
  hasVersion: boolean;
  /** What the app was in the middle of when it last stopped. */
  interrupted: Change | 'erasing' | null;
  /** Copies each damaged value to a side key, and only then replaces it with what was sound. */
  repairs: Write[];
}

/** Reads and checks everything but the slope samples. It never writes, and rejects if a read does. */
export async function readStorage(
  storage: KeyValueStorage,
  keys: readonly string[],
  now: Date,
): Promise<Found | 'newerFormat'> {
  const repairs: Write[] = [];

  async function read<Value>(
    key: string,
    decode: (text: string) => Decoded<Value>,
  ): Promise<Value | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;
    const { value, isDamaged } = decode(text);
    if (isDamaged) repairs.push({ key: sideKey(key, now), text }, valueWrite(key, value));
    return value;
  }

  const version = await read(VERSION_KEY, (text) => decodeWhole(text, z.int()));
  if (version !== null && version > FORMAT_VERSION) return 'newerFormat';
  const hasVersion = version !== null;

  const entitlement = await read('entitlement', (text) => decodeWhole(text, entitlementSchema));
  const contents = emptyContents(entitlement);
  if ((await storage.getItem(JOURNAL_KEY)) === ERASING) {
    return { contents, hasVersion, interrupted: 'erasing', repairs };
  }

  const { values, pages } = contents;
  values.settings =
    (await read('settings', (text) => decodeFields(text, settingsSchema, values.settings))) ??
    values.settings;
  values.calibration =
    (await read('calibration', (text) =>
      decodeFields(text, calibrationSchema, values.calibration),
    )) ?? values.calibration;

  for (const name of COLLECTION_NAMES) {
    for (const number of pageNumbersAmong(keys, name)) {
      const records = await read(pageKey(name, number), (text) =>
        decodeRecords<StoredRecord>(text, RECORD_SCHEMAS[name]),
      );
      pages[name].push({ name, number, records: records ?? [] });
    }
  }

  const interrupted = await read(JOURNAL_KEY, (text) => decodeWhole(text, changeSchema));
  return { contents, hasVersion, interrupted, repairs };
}
