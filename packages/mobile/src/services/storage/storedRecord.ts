import { z } from 'zod';

/** Increase it, and convert older values, when a stored shape changes. */
const SCHEMA_VERSION = 1;

export const RECORD_KEY_PREFIX = 'largo.record.';

/** A small value that is loaded at launch and then read from memory. */
export interface StoredRecord<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Stands in for an absent or corrupt value. */
  defaultValue: Value;
}

const envelopeSchema = z.object({
  version: z.literal(SCHEMA_VERSION),
  data: z.unknown(),
});

/** A list schema that drops invalid items and keeps the others. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>
): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform(items =>
    items.flatMap(item => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    })
  );
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data: value });
}

/** Returns null if `text` is null, corrupt or of another schema version. */
export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>
): Value | null {
  if (text === null) {
    return null;
  }
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

export function getStorageKey(record: StoredRecord<unknown>): string {
  return RECORD_KEY_PREFIX + record.key;
}

export function encodeRecord<Value>(
  record: StoredRecord<Value>,
  value: Value
): [storageKey: string, text: string] {
  return [getStorageKey(record), encodeValue(value)];
}
