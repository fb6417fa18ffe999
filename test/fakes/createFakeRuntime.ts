import { createPortableSha256 } from '../../dev/createPortableSha256';
import { MemoryFileSystem } from '../../dev/MemoryFileSystem';
import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import { getAppRuntime, type AppRuntime } from '../../mobile/src/store/appRuntime';
import type { PlatformAdapters } from '../../mobile/src/types/adapters';
import { CodedError } from '../../mobile/src/types/errors';
import {
  DEFAULT_PROFILE_FIELDS,
  type ProfileFields,
  type ServerProfile,
} from '../../mobile/src/types/profile';
import { createFakeKeyAdapters } from './createFakeKeyAdapters';
import { createFakeForwardAdapters } from './createFakeForwardAdapters';
import { createFakeSystemAdapters } from './createFakeSystemAdapters';
import { FAKE_PASSWORD, FakeSshTransport } from './FakeSshTransport';
import { MemoryStorage } from './MemoryStorage';

type Listener = (value: boolean) => void;

const rejectSyncRequest = () =>
  Promise.reject(new CodedError('syncUnreachable', 'Fake store is offline'));
const UNREACHABLE_SYNC_STORE = {
  push: rejectSyncRequest,
  pull: rejectSyncRequest,
  deleteRecords: rejectSyncRequest,
};

function createFakeAdapters() {
  const listeners = { network: new Set<Listener>(), foreground: new Set<Listener>() };
  const createSubscriber = (listenerSet: Set<Listener>) => (listener: Listener) => {
    listenerSet.add(listener);
    return () => void listenerSet.delete(listener);
  };
  return {
    ...createFakeKeyAdapters(),
    ...createFakeSystemAdapters(),
    ...createFakeForwardAdapters(),
    sshTransport: new FakeSshTransport(),
    storage: new MemoryStorage(),
    keychain: new MemoryStorage(),
    deviceEvents: {
      onNetworkChange: createSubscriber(listeners.network),
      onForegroundChange: createSubscriber(listeners.foreground),
      setOnline: (isOnline: boolean) => listeners.network.forEach((listener) => listener(isOnline)),
      setForeground: (isForeground: boolean) =>
        listeners.foreground.forEach((listener) => listener(isForeground)),
    },
    getHourCycle: () => 24 as const,
    localFiles: new MemoryFileSystem(),
    createSha256: createPortableSha256,
    cacheFiles: new MemoryFileSystem(),
    pickFiles: async () => [],
    pickPhotos: async () => [],
    receiveSharedFiles: async () => {},
    shareFile: async () => {},
    directoryExporter: null,
    ImageView: () => null,
    buildSettings: { version: '1.0.0' },
    createSyncStore: () => UNREACHABLE_SYNC_STORE,
    HtmlView: () => null,
  };
}

export type FakeRuntime = AppRuntime & { adapters: ReturnType<typeof createFakeAdapters> };

/** The app's real stores on in-memory adapters. End a test with `closeSessions`. */
export async function createFakeRuntime(
  overrides: Partial<PlatformAdapters> = {},
): Promise<FakeRuntime> {
  const runtime = getAppRuntime({ ...createFakeAdapters(), ...overrides });
  await runtime.loaded;
  return runtime as FakeRuntime;
}

export function addProfile(
  runtime: AppRuntime,
  fields: Partial<ProfileFields> = {},
  password = FAKE_PASSWORD,
): Promise<ServerProfile> {
  const defaults = {
    ...DEFAULT_PROFILE_FIELDS,
    name: 'train-01',
    host: 'gpu.example',
    username: 'ml',
  };
  return runtime.profiles.saveProfile({ ...defaults, ...fields }, { password });
}

/** Connects, trusting each new host key. Throws the session's error on failure. */
export async function connectProfile(
  runtime: AppRuntime,
  profileId: string,
): Promise<ServerSession> {
  const unsubscribe = runtime.prompts.store.subscribe(({ prompts }) => {
    for (const prompt of prompts)
      if (prompt.kind === 'hostKey') prompt.respond(prompt.request.trustedKey === null);
  });
  const session = runtime.sessions.openSession(profileId);
  await session.connect();
  unsubscribe();
  const { error } = session.store.getState();
  if (error) throw error;
  return session;
}

export function closeSessions({ sessions }: AppRuntime): void {
  sessions.closeAllSessions();
}
