import { useStore, type StoreApi } from 'zustand';

import type { AppRuntime } from '../store/appRuntime';
import type { ServerProfile } from '../types/profile';
import type { AppSettings } from '../types/settings';
import { useRuntime } from './useRuntime';
import { useVisibleState } from './useVisibleState';

/** Subscribes to a domain's state, or to the part that `selector` returns. */
interface StoreHook<State> {
  (): State;
  <Selection>(selector: (state: State) => Selection): Selection;
}

type SelectionHook = <State>(
  store: StoreApi<State>,
  selector: (state: State) => unknown,
) => unknown;

function createStoreHook<State>(
  getDomain: (runtime: AppRuntime) => { store: StoreApi<State> },
  useSelection: SelectionHook = useStore,
): StoreHook<State> {
  return function useDomainStore(selector: (state: State) => unknown = (state) => state) {
    return useSelection(getDomain(useRuntime()).store, selector);
  } as StoreHook<State>;
}

export const useAlertRuleStore = createStoreHook(({ alertRules }) => alertRules);
export const useAlertStore = createStoreHook(({ alerts }) => alerts);
export const useAppLockStore = createStoreHook(({ appLock }) => appLock);
export const useAppSettingsStore = createStoreHook(({ settings }) => settings);
export const useDeviceStore = createStoreHook(({ device }) => device);
export const useDiagnosticLogStore = createStoreHook(({ diagnosticLog }) => diagnosticLog);
export const useFileConflictStore = createStoreHook(({ fileConflicts }) => fileConflicts);
export const useFileSettingsStore = createStoreHook(({ fileSettings }) => fileSettings);
export const useForwardStore = createStoreHook(({ forwards }) => forwards);
export const useFreeGpuStore = createStoreHook(({ freeGpus }) => freeGpus);
export const useGpuSnapshotStore = createStoreHook(
  ({ gpuSnapshots }) => gpuSnapshots,
  useVisibleState,
);
export const useKeyboardStore = createStoreHook(({ keyboard }) => keyboard);
export const useKeyDerivationStore = createStoreHook(({ keyDerivations }) => keyDerivations);
export const useKeyStore = createStoreHook(({ keys }) => keys);
export const useNoticeStore = createStoreHook(({ notices }) => notices);
export const useDesktopLayoutStore = createStoreHook(({ desktopLayouts }) => desktopLayouts);
export const useIncomingShareStore = createStoreHook(({ incomingShares }) => incomingShares);
export const useProfileStore = createStoreHook(({ profiles }) => profiles);
export const usePromptStore = createStoreHook(({ prompts }) => prompts);
export const useRecordStore = createStoreHook(({ records }) => records);
export const useSessionStore = createStoreHook(({ sessions }) => sessions);
export const useSnippetStore = createStoreHook(({ snippets }) => snippets);
export const useSyncStore = createStoreHook(({ sync }) => sync);
export const useTrustedHostStore = createStoreHook(({ trustedHosts }) => trustedHosts);
export const useWebStore = createStoreHook(({ web }) => web);
export const useWindowStore = createStoreHook(({ windows }) => windows);

export function useProfile(profileId: string | null | undefined): ServerProfile | undefined {
  return useProfileStore((profiles) => profiles.find(({ id }) => id === profileId));
}

export function useSetting<Name extends keyof AppSettings>(name: Name): AppSettings[Name] {
  return useAppSettingsStore((settings) => settings[name]);
}
