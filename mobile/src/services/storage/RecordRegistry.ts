import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../types/adapters';
import { PersistedValue, type RecordDefinition } from './PersistedValue';

type RegisteredRecord = Pick<PersistedValue<unknown>, 'loadValue' | 'resetValue'> & {
  label: string;
  isReadable(): boolean;
};

interface RegistryState {
  status: 'loading' | 'ready' | 'unreadable';
  unreadableLabels: string[];
}

/** Owns every persisted record, so that the app can wait for all of them at launch. */
export class RecordRegistry {
  readonly store = createStore<RegistryState>(() => ({ status: 'loading', unreadableLabels: [] }));
  private readonly records: RegisteredRecord[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  /** Call while the runtime is being built, before `loadRecords`. */
  defineRecord<Value>(definition: RecordDefinition<Value>): PersistedValue<Value> {
    const record = new PersistedValue(this.storage, definition);
    this.records.push({
      label: definition.label,
      loadValue: () => record.loadValue(),
      resetValue: () => record.resetValue(),
      isReadable: () => record.store.getState().status === 'ready',
    });
    return record;
  }

  /** Calls `listener` once, when every record has been read. */
  onReady(listener: () => void): void {
    const unsubscribe = this.store.subscribe(({ status }) => {
      if (status !== 'ready') return;
      unsubscribe();
      listener();
    });
  }

  async loadRecords(): Promise<void> {
    await Promise.all(this.getUnreadRecords().map((record) => record.loadValue()));
    const unreadableLabels = this.getUnreadRecords().map(({ label }) => label);
    this.store.setState({
      status: unreadableLabels.length > 0 ? 'unreadable' : 'ready',
      unreadableLabels,
    });
  }

  async resetUnreadableRecords(): Promise<void> {
    await Promise.all(this.getUnreadRecords().map((record) => record.resetValue()));
    await this.loadRecords();
  }

  private getUnreadRecords(): RegisteredRecord[] {
    return this.records.filter((record) => !record.isReadable());
  }
}
