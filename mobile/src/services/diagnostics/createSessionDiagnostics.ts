import { DisposableStore } from '../DisposableStore';
import type { ServerSession } from '../sessions/ServerSession';
import type { ServerTelemetry } from '../telemetry/createServerTelemetry';
import { Poller } from '../telemetry/engine/Poller';
import type { TransferQueue } from '../transfers/TransferQueue';
import { ConnectionRecorder } from './ConnectionRecorder';
import type { DiagnosticLog } from './logEntry';
import { subscribeToFailures, subscribeToTransferFailures } from './subscribeToFailures';

interface SessionDiagnosticsOptions {
  session: ServerSession;
  telemetry: ServerTelemetry;
  transferQueue: TransferQueue;
  log: DiagnosticLog;
  getServerName(): string | undefined;
}

export type SessionDiagnostics = ReturnType<typeof createSessionDiagnostics>;

/** Logs the connection steps of one session, and the failures of its pollers and transfers. */
export function createSessionDiagnostics({
  session,
  telemetry,
  transferQueue,
  log,
  getServerName,
}: SessionDiagnosticsOptions) {
  const disposables = new DisposableStore();
  const recorder = disposables.add(new ConnectionRecorder(session, log, getServerName));

  const telemetryMembers = { host: telemetry.engine.host, ...telemetry, ...telemetry.databases };
  for (const [operation, member] of Object.entries(telemetryMembers)) {
    if (!(member instanceof Poller)) continue;
    disposables.addSubscription(
      subscribeToFailures(member.store, (error) =>
        log.logError('monitor', error, { serverName: getServerName(), operation }),
      ),
    );
  }
  disposables.addSubscription(
    subscribeToTransferFailures(transferQueue, (error) =>
      log.logError('transfer', error, { serverName: getServerName() }),
    ),
  );

  return { latestAttempt: recorder.store, dispose: disposables.dispose };
}
