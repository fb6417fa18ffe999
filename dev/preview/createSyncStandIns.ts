import { createHttpSyncStore } from '../../mobile/src/platform/createHttpSyncStore';
import type { SyncAdapters } from '../../mobile/src/types/sync';
import mobilePackage from '../../mobile/package.json';
import { createFakeSyncStore } from '../createFakeSyncStore';

const FAKE_STORE_URL = 'https://fake-store.invalid';

/** Without `syncUrl`, the tabs of one browser sync through localStorage. */
export function createSyncStandIns(syncUrl: string | undefined): SyncAdapters {
  return {
    buildSettings: { version: mobilePackage.version, syncUrl: syncUrl ?? FAKE_STORE_URL },
    createSyncStore: (url, token) =>
      url === FAKE_STORE_URL
        ? createFakeSyncStore({
            readLog: () => JSON.parse(localStorage.getItem(token) ?? '[]'),
            writeLog: (log) => localStorage.setItem(token, JSON.stringify(log)),
          })
        : createHttpSyncStore(url, token),
  };
}
