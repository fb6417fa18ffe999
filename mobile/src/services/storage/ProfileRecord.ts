import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import {
  readProfileRows,
  replaceProfileId,
  type ProfileRowFormat,
  type ValuesByProfile,
} from './profileRows';
import type { RowStorage } from './RowStorage';
import { encodeValue } from './storedFormat';

export interface ProfileRecordDefinition<Value> extends ProfileRowFormat<Value> {
  /** Names the data to the user when it cannot be read, such as "alert rules". */
  label: string;
  defaultValue: Value;
}

/** User data with one row per profile, which is deleted with that profile. */
export class ProfileRecord<Value> {
  readonly store = createStore<ValuesByProfile<Value>>(() => ({}));
  isLoaded = false;
  private unreadableKeys: string[] = [];
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly rows: RowStorage,
    readonly definition: ProfileRecordDefinition<Value>,
    private readonly hasProfile: (profileId: string) => boolean,
  ) {}

  readonly getValue = (profileId: string): Value =>
    this.store.getState()[profileId] ?? this.definition.defaultValue;

  /** Never rejects: the result is in `isLoaded`. */
  async loadValue(storedKeys: readonly string[]): Promise<void> {
    const loaded = await readProfileRows(this.rows, this.definition, storedKeys);
    this.unreadableKeys = loaded.unreadableKeys;
    if (loaded.unreadableKeys.length > 0) return;
    const values = [...loaded.entries].map(([id, { value }]) => [id, value] as const);
    if (loaded.hasSharedRow) await this.replaceSharedRow(values).catch(this.rows.logError);
    this.isLoaded = true;
    this.store.setState(Object.fromEntries(values), true);
  }

  /** Updates run in order. The store changes only after the write has succeeded. */
  updateValue(profileId: string, getNextValue: (value: Value) => Value): Promise<void> {
    return this.queue.add(async () => {
      if (!this.isLoaded)
        throw new CodedError('storageFailed', `Record is not loaded: key=${this.definition.key}`);
      if (!this.hasProfile(profileId)) return;
      const nextValue = getNextValue(this.getValue(profileId));
      if (nextValue === this.getValue(profileId)) return;
      await this.writeValue(profileId, nextValue);
      this.store.setState({ [profileId]: nextValue });
    });
  }

  async copyValue(sourceId: string, targetId: string): Promise<void> {
    const value = this.store.getState()[sourceId];
    if (value !== undefined)
      await this.updateValue(targetId, () => replaceProfileId(value, sourceId, targetId));
  }

  deleteValue(profileId: string): Promise<void> {
    return this.queue.add(async () => {
      const { [profileId]: deletedValue, ...remainingValues } = this.store.getState();
      if (deletedValue === undefined) return;
      await this.rows.removeRow(`${this.definition.key}.${profileId}`);
      this.store.setState(remainingValues, true);
    });
  }

  /** Discards only the unreadable rows, after copying each to a backup key if that is possible. */
  async resetValue(): Promise<void> {
    for (const key of this.unreadableKeys) {
      await this.rows.backUpRow(key);
      await this.rows.removeRow(key);
    }
  }

  private async replaceSharedRow(values: (readonly [string, Value])[]): Promise<void> {
    for (const [profileId, value] of values) await this.writeValue(profileId, value);
    await this.rows.removeRow(this.definition.key);
  }

  private writeValue(profileId: string, value: Value): Promise<void> {
    const key = `${this.definition.key}.${profileId}`;
    return this.rows.writeRow(key, encodeValue(this.definition, value));
  }
}
