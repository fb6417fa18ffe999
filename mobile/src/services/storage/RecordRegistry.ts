import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../types/adapters';
import { PersistedValue, type RecordDefinition } from './PersistedValue';
import { ProfileCache, type ProfileCacheDefinition } from './ProfileCache';
import { ProfileRecord, type ProfileRecordDefinition } from './ProfileRecord';
import { RowStorage } from './RowStorage';
import { createUnreadableError } from './storedFormat';

interface RegisteredRecord {
  definition: { label: string; isProfileDependent?: boolean };
  isLoaded: boolean;
  loadValue(storedKeys: readonly string[]): Promise<void>;
  resetValue(): Promise<void>;
}

interface RegisteredCache {
  definition: { isRouteBound: boolean };
  loadValue(storedKeys: readonly string[]): Promise<void>;
  copyValue(sourceId: string, targetId: string): Promise<void>;
  deleteValue(profileId: string): Promise<void>;
}

interface RegistryState {
  status: 'loading' | 'ready' | 'unreadable';
  unreadableLabels: string[];
}

interface RegistryOptions {
  logError(error: unknown): void;
  /** A late write for a deleted profile is ignored, because nothing would remove it. */
  hasProfile(profileId: string): boolean;
}

/** Owns everything in key-value storage. Call the `define` methods before `loadRecords`. */
export class RecordRegistry {
  readonly store = createStore<RegistryState>(() => ({ status: 'loading', unreadableLabels: [] }));
  private readonly rows: RowStorage;
  private readonly records: RegisteredRecord[] = [];
  private readonly profileRecords: Pick<ProfileRecord<unknown>, 'copyValue' | 'deleteValue'>[] = [];
  private readonly caches: RegisteredCache[] = [];

  constructor(
    storage: KeyValueStorage,
    private readonly options: RegistryOptions,
  ) {
    this.rows = new RowStorage(storage, options.logError);
  }

  defineRecord<Value>(definition: RecordDefinition<Value>): PersistedValue<Value> {
    const record = new PersistedValue(this.rows, definition);
    this.records.push(record);
    return record;
  }

  defineProfileRecord<Value>(definition: ProfileRecordDefinition<Value>): ProfileRecord<Value> {
    const record = new ProfileRecord(this.rows, definition, this.options.hasProfile);
    this.records.push(record);
    this.profileRecords.push(record);
    return record;
  }

  defineProfileCache<Value>(definition: ProfileCacheDefinition<Value>): ProfileCache<Value> {
    const cache = new ProfileCache(this.rows, definition, this.options.hasProfile);
    this.caches.push(cache);
    return cache;
  }

  /** Calls `listener` once, when every record has been read. */
  onReady(listener: () => void): void {
    const unsubscribe = this.store.subscribe(({ status }) => {
      if (status !== 'ready') return;
      unsubscribe();
      listener();
    });
  }

  /** Never rejects: the result is in `store`. */
  async loadRecords(): Promise<void> {
    if (this.store.getState().status === 'ready') return;
    const unreadableLabels = await this.readRecords();
    this.store.setState({
      status: unreadableLabels.length > 0 ? 'unreadable' : 'ready',
      unreadableLabels,
    });
    void this.saveCaches();
  }

  async resetUnreadableRecords(): Promise<void> {
    const { unreadableLabels } = this.store.getState();
    for (const record of this.records) {
      if (unreadableLabels.includes(record.definition.label)) await record.resetValue();
    }
    await this.loadRecords();
  }

  /** Never rejects. */
  readonly saveCaches = (): Promise<void> => this.rows.caches.saveRows();

  async copyProfileValues(sourceId: string, targetId: string): Promise<void> {
    for (const owner of [...this.caches, ...this.profileRecords])
      await owner.copyValue(sourceId, targetId);
  }

  async deleteProfileValues(profileId: string): Promise<void> {
    const owners = [...this.caches, ...this.profileRecords];
    await Promise.all(owners.map((owner) => owner.deleteValue(profileId)));
  }

  deleteRouteBoundValues(profileId: string): void {
    for (const cache of this.caches) {
      if (cache.definition.isRouteBound) void cache.deleteValue(profileId);
    }
  }

  /** Resolves with the labels of the unreadable records. */
  private async readRecords(): Promise<string[]> {
    let storedKeys: readonly string[];
    try {
      storedKeys = await this.rows.listKeys();
    } catch (error) {
      this.rows.logError(createUnreadableError('*', error));
      return ['data'];
    }
    for (const isProfileDependent of [false, true]) {
      const records = this.records.filter(
        ({ isLoaded, definition }) =>
          !isLoaded && (definition.isProfileDependent ?? false) === isProfileDependent,
      );
      await Promise.all(records.map((record) => record.loadValue(storedKeys)));
      const unreadableRecords = records.filter(({ isLoaded }) => !isLoaded);
      if (unreadableRecords.length > 0)
        return unreadableRecords.map(({ definition }) => definition.label);
    }
    await Promise.all(this.caches.map((cache) => cache.loadValue(storedKeys)));
    return [];
  }
}
