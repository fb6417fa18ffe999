import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { ForwardFields } from '../../mobile/src/types/portForward';
import type { PageRequest } from '../../mobile/src/types/webBrowser';
import { waitUntil } from './waitUntil';

export function getServerWeb(runtime: AppRuntime, { profileId }: ServerSession) {
  const serverWeb = runtime.sessions.getServices(profileId)?.web;
  if (!serverWeb) throw new Error(`Session is not open: profileId=${profileId}`);
  return serverWeb;
}

/** Saves and starts a forward, and resolves once it is running or has failed. */
export async function addForward(
  { forwards, sessions }: AppRuntime,
  { profileId }: ServerSession,
  fields: ForwardFields,
) {
  const forward = { ...fields, id: crypto.randomUUID(), profileId };
  await forwards.saveForward(forward);
  const tunnel = await waitUntil(
    () => sessions.getServices(profileId)?.forwards.store.getState()[forward.id],
  );
  await waitUntil(() => ['running', 'error'].includes(tunnel.store.getState().status));
  return { forward, getState: () => tunnel.store.getState() };
}

/** Forwards a page's port until the session closes, and resolves with what the browser loads. */
export function openPage(runtime: AppRuntime, session: ServerSession, request: PageRequest) {
  const { tunnels, pages } = getServerWeb(runtime, session);
  tunnels.retainTarget(request);
  return pages.resolveAddress(request);
}
