import { getErrorCode } from '../../types/errors';
import type { SshConnection } from '../../types/ssh';
import { sendHttpGet } from '../telemetry/sendHttpGet';
import type { ServerPort } from './identifyPorts';
import { SERVICE_DEFINITIONS, type ServiceKind } from './serviceKinds';

// A scan waits for its probes, so a silent port must not hold it for long.
const PROBE_TIMEOUT_MS = 3000;

/** Sends one request if the entry has a `probeKind`. Rejects only when the connection is lost. */
export async function probeService(
  connection: SshConnection,
  { host, port, kind, probeKind }: ServerPort,
): Promise<ServiceKind | null> {
  const probe = probeKind && SERVICE_DEFINITIONS[probeKind].probe;
  if (!probe) return kind;
  try {
    const request = { host, port, path: probe.path, timeoutMs: PROBE_TIMEOUT_MS };
    const { status, body } = await sendHttpGet(connection, request);
    return status === 200 && probe.bodyPattern.test(body) ? probeKind : 'http';
  } catch (error) {
    if (getErrorCode(error) === 'connectionLost') throw error;
    return kind;
  }
}
