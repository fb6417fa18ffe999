import { isChannelFailure } from '../files/createRemoteFileSystem';
import type { ServerSession } from '../sessions/ServerSession';
import { throwIfCancelled } from './copyChunks';
import type { ItemContext } from './ItemCopier';

// The SFTP channel can fail while the connection lives, as on a hung network mount.
const MAX_FAILURES_PER_CONNECTION = 3;

/** False while the session is disconnected, or its link is silent. */
export function isReachable(session: ServerSession): boolean {
  const { connection, silentSince } = session.store.getState();
  return connection !== null && silentSince === null;
}

/** Returns a `runStep` that repeats a step when the server is reachable again. */
export function createStepRunner(
  session: ServerSession,
  signal: AbortSignal,
): ItemContext['runStep'] {
  let reconnection: Promise<void> | null = null;

  function waitForConnection(): Promise<void> {
    if (isReachable(session) || signal.aborted) return Promise.resolve();
    return (reconnection ??= new Promise((resolve) => {
      const stopWaiting = () => {
        reconnection = null;
        unsubscribe();
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      };
      const unsubscribe = session.store.subscribe(() => isReachable(session) && stopWaiting());
      signal.addEventListener('abort', stopWaiting);
    }));
  }

  return async function runStep(step) {
    let failureCount = 0;
    for (let isRepeat = false; ; isRepeat = true) {
      await waitForConnection();
      throwIfCancelled(signal);
      const { connection } = session.store.getState();
      try {
        return await step(isRepeat);
      } catch (error) {
        const isSameConnection = session.store.getState().connection === connection;
        if (isSameConnection && !isChannelFailure(error)) throw error;
        failureCount = isSameConnection && isReachable(session) ? failureCount + 1 : 0;
        if (failureCount >= MAX_FAILURES_PER_CONNECTION) throw error;
      }
    }
  };
}
