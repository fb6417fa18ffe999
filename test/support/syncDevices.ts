import { createFakeSyncStore, type SyncLogStorage } from '../../dev/createFakeSyncStore';
import { decryptRecord, encryptRecord } from '../../mobile/src/services/sync/recordCipher';
import { generateSyncCode, parseSyncCode } from '../../mobile/src/services/sync/syncCode';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { PlatformAdapters } from '../../mobile/src/types/adapters';
import { createFakeRuntime } from '../fakes/createFakeRuntime';

export const SYNC_URL = 'https://sync.example.org';

/** One sync code on a fake server, and the devices that use it. */
export class SyncGroup {
  log: ReturnType<SyncLogStorage['readLog']> = [];

  constructor(readonly code = generateSyncCode()) {}

  /** A runtime with sync off, or as its `storage` has it. A test can intercept its `store`. */
  async createDevice(overrides: Partial<PlatformAdapters> = {}) {
    const store = this.createStore();
    return { ...(await createFakeRuntime({ createSyncStore: () => store, ...overrides })), store };
  }

  async joinDevice() {
    const device = await this.createDevice();
    await device.sync.enableSync(SYNC_URL, this.code);
    return device;
  }

  /** Launches the app again on the storage of `device`. */
  relaunchDevice(
    { adapters: { storage, keychain } }: AppRuntime,
    overrides: Partial<PlatformAdapters> = {},
  ) {
    return this.createDevice({ storage, keychain, ...overrides });
  }

  readPayload(id: string) {
    const record = this.log.find((candidate) => candidate?.id === id);
    return decryptRecord(parseSyncCode(this.code)!.encryptionKey, record!);
  }

  /** Writes a record as another release of the app would. */
  writePayload(
    kind: 'profile' | 'snippet',
    payload: { id: string; updatedAt: number },
  ): Promise<void> {
    const header = { id: payload.id, kind, updatedAt: payload.updatedAt, isDeleted: false };
    return this.createStore().push([
      encryptRecord(parseSyncCode(this.code)!.encryptionKey, header, payload),
    ]);
  }

  private createStore() {
    return createFakeSyncStore({ readLog: () => this.log, writeLog: (log) => (this.log = log) });
  }
}

export async function syncDevices(...devices: AppRuntime[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}
