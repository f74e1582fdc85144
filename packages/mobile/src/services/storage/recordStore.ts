import type { z } from 'zod';

import type { KeyValueStore, Unsubscribe } from '../services';
import {
  decodeValue,
  encodeRecord,
  encodeValue,
  getStorageKey,
  RECORD_KEY_PREFIX,
  type StoredRecord,
} from './storedRecord';

const ENTRY_KEY_PREFIX = 'largo.entry.';

/**
 * Validated values over a `KeyValueStore`. Records are small and held in
 * memory. Entries, such as cached routes, are large and read on demand.
 */
export class RecordStore {
  private readonly values = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isOpen = true;

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly loadedTexts: Map<string, string | null>,
    readonly onSaveError: () => void
  ) {}

  /** Rejects if any read fails, so that no default overwrites a stored value. */
  static async open(
    keyValueStore: KeyValueStore,
    onSaveError: () => void
  ): Promise<RecordStore> {
    const keys = await keyValueStore.getAllKeys();
    const texts = await Promise.all(
      keys
        .filter(key => key.startsWith(RECORD_KEY_PREFIX))
        .map(async key => [key, await keyValueStore.getItem(key)] as const)
    );
    return new RecordStore(keyValueStore, new Map(texts), onSaveError);
  }

  get isClosed(): boolean {
    return !this.isOpen;
  }

  /** Returns the same object until the record is updated. */
  get<Value>(record: StoredRecord<Value>): Value {
    if (!this.values.has(record.key)) {
      const text = this.loadedTexts.get(getStorageKey(record)) ?? null;
      this.values.set(
        record.key,
        decodeValue(text, record.schema) ?? record.defaultValue
      );
    }
    return this.values.get(record.key) as Value;
  }

  /** Changes the value in memory at once, then saves it. */
  update<Value>(
    record: StoredRecord<Value>,
    getNextValue: (value: Value) => Value
  ): void {
    const value = this.get(record);
    const nextValue = getNextValue(value);
    if (this.isClosed || nextValue === value) {
      return;
    }
    this.values.set(record.key, nextValue);
    this.enqueue(() =>
      this.keyValueStore.setItem(...encodeRecord(record, nextValue))
    ).catch(this.onSaveError);
    this.listeners.forEach(listener => listener());
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves to null if the entry is absent or corrupt. */
  async loadEntry<Value>(
    key: string,
    schema: z.ZodType<Value>
  ): Promise<Value | null> {
    const text = await this.enqueue(() =>
      this.keyValueStore.getItem(ENTRY_KEY_PREFIX + key)
    );
    return decodeValue(text, schema);
  }

  async saveEntry(key: string, value: unknown): Promise<void> {
    await this.enqueue(() =>
      this.keyValueStore.setItem(ENTRY_KEY_PREFIX + key, encodeValue(value))
    );
  }

  async removeEntries(keys: string[]): Promise<void> {
    await this.enqueue(() =>
      this.keyValueStore.removeMany(keys.map(key => ENTRY_KEY_PREFIX + key))
    );
  }

  /** Ignores all later operations, and resolves once earlier ones have ended. */
  async close(): Promise<void> {
    this.isOpen = false;
    await this.lastOperation;
  }

  /** Runs operations in call order, so an older value never lands last. */
  private enqueue<Result>(
    operation: () => Promise<Result>
  ): Promise<Result | null> {
    if (this.isClosed) {
      return Promise.resolve(null);
    }
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
