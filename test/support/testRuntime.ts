import { createNodeTcpSockets } from '../../dev/createNodeTcpSockets';
import { openNodeSocket } from '../../dev/network';
import type { DemoLogin } from '../../dev/previewParameters';
import { createSshTransport } from '../../mobile/src/platform/ssh/createSshTransport';
import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { PlatformAdapters } from '../../mobile/src/types/adapters';
import type { ProfileFields } from '../../mobile/src/types/profile';
import { addProfile, connectProfile, createFakeRuntime } from '../fakes/createFakeRuntime';
import { restrictToOwnListeners } from './restrictToOwnListeners';

/** The app's stores on the real SSH transport, with in-memory storage. */
export function createSshRuntime(overrides: Partial<PlatformAdapters> = {}): Promise<AppRuntime> {
  return createFakeRuntime({
    tcpSockets: createNodeTcpSockets(),
    ...overrides,
    sshTransport: restrictToOwnListeners(
      overrides.sshTransport ?? createSshTransport(openNodeSocket),
    ),
  });
}

/** Saves `login` as a profile, trusts its host key and connects. */
export async function connectLogin(
  runtime: AppRuntime,
  { name, host, port, username, password }: DemoLogin,
  fields: Partial<ProfileFields> = {},
): Promise<ServerSession> {
  const profile = await addProfile(runtime, { name, host, port, username, ...fields }, password);
  return connectProfile(runtime, profile.id);
}
