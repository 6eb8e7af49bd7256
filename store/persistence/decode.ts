/** Turns stored text into checked values, keeping all that is sound in a damaged one. */
import { z } from 'zod';

export interface Decoded<Value> {
  value: Value;
  isDamaged: boolean;
}

/** Undefined for text that isn't JSON, which every schema here then refuses. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** For a value that is of use only whole. Null if it is damaged. */
export function decodeWhole<Value>(text: string, schema: z.ZodType<Value>): Decoded<Value | null> {
  const { success, data = null } = schema.safeParse(parseJson(text));
  return { value: data, isDamaged: !success };
}

/** One bad record doesn't cost the others. */
export function decodeRecords<Item>(text: string, schema: z.ZodType<Item>): Decoded<Item[]> {
  const stored = parseJson(text);
  if (!Array.isArray(stored)) return { value: [], isDamaged: true };
  const value = stored
    .map((record) => schema.safeParse(record).data)
    .filter((record) => record !== undefined);
  return { value, isDamaged: value.length < stored.length };
}

const fieldsSchema = z.record(z.string(), z.unknown());

/** A bad or missing field takes its default, and doesn't cost the others. */
export function decodeFields<Value extends object>(
  text: string,
  schema: z.ZodObject & z.ZodType<Value>,
  defaults: Value,
): Decoded<Value> {
  const { value: stored } = decodeWhole(text, fieldsSchema);
  if (!stored) return { value: defaults, isDamaged: true };
  const known = Object.entries(stored).filter(([field]) => Object.hasOwn(schema.shape, field));
  const sound = known.filter(([field, value]) => z.safeParse(schema.shape[field], value).success);
  return {
    value: { ...defaults, ...Object.fromEntries(sound) },
    isDamaged: sound.length < known.length,
  };
}
