import { createStore } from 'zustand/vanilla';

import type { CacheRow } from './CacheStorage';
import {
  readProfileRows,
  replaceProfileId,
  type ProfileRowFormat,
  type ValuesByProfile,
} from './profileRows';
import type { RowStorage } from './RowStorage';
import { getLatestVersion } from './storedFormat';

export interface ProfileCacheDefinition<Value> extends ProfileRowFormat<Value> {
  /** Set when the value describes a machine, and is void once the profile leads to another. */
  isRouteBound: boolean;
  /** When the value's oldest entry was made. The oldest entries of all caches are dropped first. */
  getOldestTime(value: Value): number;
  /** For a history. Returns undefined when no entry is left. Without it, the value is one entry. */
  removeOldestEntry?(value: Value): Value | undefined;
}

/**
 * Readings or a history, with one row per profile. Unlike a `ProfileRecord`, it changes in memory
 * at once and is written later, and an unreadable row resets itself.
 */
export class ProfileCache<Value> {
  readonly store = createStore<ValuesByProfile<Value>>(() => ({}));

  constructor(
    private readonly rows: RowStorage,
    readonly definition: ProfileCacheDefinition<Value>,
    private readonly hasProfile: (profileId: string) => boolean,
  ) {}

  getValue(profileId: string): Value | undefined {
    return this.store.getState()[profileId];
  }

  /** Never rejects. */
  async loadValue(storedKeys: readonly string[]): Promise<void> {
    const { caches } = this.rows;
    const loaded = await readProfileRows(this.rows, this.definition, storedKeys);
    const values: ValuesByProfile<Value> = {};
    for (const key of loaded.unreadableKeys) caches.removeRow(key);
    for (const [profileId, { value, text }] of loaded.entries) {
      values[profileId] = value;
      if (text === null) caches.setRow(this.createRow(profileId, value));
      else caches.addLoadedRow(this.createRow(profileId, value), text);
    }
    if (loaded.hasSharedRow) caches.removeSharedRow(this.definition.key);
    this.store.setState(values, true);
  }

  /** Writes at most once a minute. Follow with `saveValues` for a change that is rare. */
  setValue(profileId: string, value: Value): void {
    if (!this.hasProfile(profileId)) return;
    this.replaceValue(profileId, value);
    this.rows.caches.saveRowsIfStale();
  }

  async copyValue(sourceId: string, targetId: string): Promise<void> {
    const value = this.getValue(sourceId);
    if (value !== undefined) this.setValue(targetId, replaceProfileId(value, sourceId, targetId));
  }

  deleteValue(profileId: string): Promise<void> {
    if (this.getValue(profileId) === undefined) return Promise.resolve();
    this.replaceValue(profileId, undefined);
    return this.saveValues();
  }

  /** Never rejects. */
  saveValues(): Promise<void> {
    return this.rows.caches.saveRows();
  }

  private replaceValue(profileId: string, value: Value | undefined): void {
    if (value === undefined) {
      this.rows.caches.removeRow(`${this.definition.key}.${profileId}`);
      this.store.setState(({ [profileId]: _deleted, ...remaining }) => remaining, true);
    } else {
      this.rows.caches.setRow(this.createRow(profileId, value));
      this.store.setState({ [profileId]: value });
    }
  }

  private createRow(profileId: string, value: Value): CacheRow {
    const { definition } = this;
    return {
      key: `${definition.key}.${profileId}`,
      oldestTime: definition.getOldestTime(value),
      // Not validated: that would cost each sample, and an invalid row only resets itself.
      encodeRow: () => JSON.stringify({ version: getLatestVersion(definition), value }),
      removeOldestEntry: () => this.replaceValue(profileId, definition.removeOldestEntry?.(value)),
    };
  }
}
