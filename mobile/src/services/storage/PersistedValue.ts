import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import type { RowStorage } from './RowStorage';
import {
  createUnreadableError,
  decodeValue,
  encodeValue,
  getLatestVersion,
  parseEnvelope,
  type StoredFormat,
} from './storedFormat';

export interface RecordDefinition<Value> extends StoredFormat<Value> {
  key: string;
  /** Names the data to the user when it cannot be read, such as "servers". */
  label: string;
  defaultValue: Value;
  /** Replaces an unreadable value, where `defaultValue` would weaken security. */
  recoveryValue?: Value;
  /** Set when a migration reads the profiles, so that they load first. */
  isProfileDependent?: boolean;
}

/** One versioned row of user data. An unreadable row is not overwritten until it is reset. */
export class PersistedValue<Value> {
  readonly store: StoreApi<Value>;
  isLoaded = false;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly rows: RowStorage,
    readonly definition: RecordDefinition<Value>,
  ) {
    this.store = createStore<Value>(() => definition.defaultValue);
  }

  getValue(): Value {
    return this.store.getState();
  }

  /** Never rejects: the result is in `isLoaded`. */
  loadValue(): Promise<void> {
    return this.queue.add(async () => {
      try {
        const value = await this.readValue();
        this.isLoaded = true;
        this.store.setState(value, true);
      } catch (error) {
        this.rows.logError(createUnreadableError(this.definition.key, error));
      }
    });
  }

  /** Updates run in order. The store changes only after the write has succeeded. */
  readonly updateValue = (getNextValue: (value: Value) => Value): Promise<void> =>
    this.queue.add(async () => {
      if (!this.isLoaded)
        throw new CodedError('storageFailed', `Record is not loaded: key=${this.definition.key}`);
      const nextValue = getNextValue(this.getValue());
      if (nextValue === this.getValue()) return;
      await this.writeValue(nextValue);
      this.store.setState(nextValue, true);
    });

  /** Discards the stored row, after copying it to a backup key if that is possible. */
  resetValue(): Promise<void> {
    const { key, defaultValue, recoveryValue } = this.definition;
    return this.queue.add(async () => {
      await this.rows.backUpRow(key);
      // Without a row, the next launch would use `defaultValue`. An unreadable row is safer.
      if (recoveryValue) await this.writeValue(recoveryValue).catch(this.rows.logError);
      else await this.rows.removeRow(key);
      this.isLoaded = true;
      this.store.setState(recoveryValue ?? defaultValue, true);
    });
  }

  private async readValue(): Promise<Value> {
    const text = await this.rows.readRow(this.definition.key);
    if (text === null) return this.definition.defaultValue;
    const envelope = parseEnvelope(text);
    const value = decodeValue(this.definition, envelope);
    if (envelope.version < getLatestVersion(this.definition))
      await this.writeValue(value).catch(this.rows.logError);
    return value;
  }

  private writeValue(value: Value): Promise<void> {
    return this.rows.writeRow(this.definition.key, encodeValue(this.definition, value));
  }
}
