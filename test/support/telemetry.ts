import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import type { ServerTelemetry } from '../../mobile/src/services/telemetry/createServerTelemetry';
import type { ServerPoller } from '../../mobile/src/services/telemetry/engine/probeContext';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import { waitUntil } from './waitUntil';

export function getTelemetry(runtime: AppRuntime, { profileId }: ServerSession): ServerTelemetry {
  const telemetry = runtime.sessions.getServices(profileId)?.telemetry;
  if (!telemetry) throw new Error(`Session has no telemetry: profileId=${profileId}`);
  return telemetry;
}

/** Makes a new read once polling has started. Rejects with the error of that read. */
export async function readPoller<Value>(
  telemetry: ServerTelemetry,
  poller: ServerPoller<Value>,
): Promise<Value> {
  await waitUntil(() => telemetry.engine.store.getState().isPolling);
  await poller.refresh();
  const { value, error } = poller.store.getState();
  if (value === null || error !== null) throw error;
  return value;
}
