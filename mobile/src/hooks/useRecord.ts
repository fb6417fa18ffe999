import { useStore } from 'zustand';

import type { PersistedValue } from '../services/storage/PersistedValue';
import type { ServerProfile } from '../types/profile';
import type { AppSettings } from '../types/settings';
import { useRuntime } from './useRuntime';

export function useRecord<Value>(record: PersistedValue<Value>): Value {
  return useStore(record.store, (state) => state.value);
}

export function useProfiles(): ServerProfile[] {
  return useRecord(useRuntime().profiles.record);
}

export function useProfile(profileId: string | null | undefined): ServerProfile | undefined {
  return useStore(useRuntime().profiles.record.store, ({ value }) =>
    value.find(({ id }) => id === profileId),
  );
}

export function useSetting<Name extends keyof AppSettings>(name: Name): AppSettings[Name] {
  return useStore(useRuntime().settings.record.store, ({ value }) => value[name]);
}
