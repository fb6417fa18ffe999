import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../types/adapters';
import { CodedError } from '../../types/errors';

export interface RecordDefinition<Value> {
  key: string;
  /** Names the data to the user when it cannot be read, such as "servers". */
  label: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Awaited on load, before `schema` runs. A large record validates its parts here in batches. */
  prevalidateValue?(storedValue: unknown): Promise<void>;
}

export interface PersistedState<Value> {
  status: 'loading' | 'ready' | 'unreadable';
  value: Value;
}

/** One versioned record in key-value storage. An unreadable record is never overwritten. */
export class PersistedValue<Value> {
  readonly store: StoreApi<PersistedState<Value>>;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly storage: KeyValueStorage,
    readonly definition: RecordDefinition<Value>,
  ) {
    this.store = createStore<PersistedState<Value>>(() => ({
      status: 'loading',
      value: definition.defaultValue,
    }));
  }

  getValue(): Value {
    return this.store.getState().value;
  }

  loadValue(): Promise<void> {
    return this.queue.add(async () => {
      try {
        const text = await this.storage.getItem(this.definition.key);
        const value = text === null ? this.definition.defaultValue : await this.parseRecord(text);
        this.store.setState({ status: 'ready', value });
      } catch {
        this.store.setState({ status: 'unreadable' });
      }
    });
  }

  /** Updates run in order. The store changes only after the write has succeeded. */
  updateValue(getNextValue: (value: Value) => Value): Promise<void> {
    const { key, version, schema } = this.definition;
    return this.queue.add(async () => {
      const { status, value } = this.store.getState();
      if (status !== 'ready') {
        throw new CodedError(
          'storageFailed',
          `Record is not writable: key=${key} status=${status}`,
        );
      }
      const nextValue = getNextValue(value);
      if (nextValue === value) return;
      // An invalid value would make the record unreadable at the next launch.
      schema.parse(nextValue);
      try {
        await this.storage.setItem(key, JSON.stringify({ version, value: nextValue }));
      } catch (error) {
        throw new CodedError('storageFailed', `Write failed: key=${key} cause=${error}`);
      }
      this.store.setState({ value: nextValue });
    });
  }

  /** Moves the stored text to a backup key and restarts from the default value. */
  async resetValue(): Promise<void> {
    const { key } = this.definition;
    const text = await this.storage.getItem(key);
    if (text !== null) await this.storage.setItem(`${key}.unreadable.${Date.now()}`, text);
    await this.storage.removeItem(key);
    await this.loadValue();
  }

  private async parseRecord(text: string): Promise<Value> {
    const { version, schema, prevalidateValue } = this.definition;
    const envelope = z.object({ version: z.literal(version), value: z.unknown() });
    const { value } = envelope.parse(JSON.parse(text));
    await prevalidateValue?.(value);
    return schema.parse(value);
  }
}
