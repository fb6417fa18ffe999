import { isTransferActive } from '../services/transfers/transferTypes';
import type { ServerProfile } from '../types/profile';
import { useRuntime } from './useRuntime';

/** Returns a function that closes a session, after confirmation if that cancels a transfer. */
export function useDisconnect(): (profile: ServerProfile) => Promise<void> {
  const { sessions, prompts } = useRuntime();
  return async ({ id, name }) => {
    const isTransferring = sessions
      .getServices(id)
      ?.files.transferQueue.store.getState()
      .transfers.some(isTransferActive);
    const isConfirmed =
      !isTransferring ||
      (await prompts.requestConfirmation({
        title: `Disconnect from ${name}?`,
        message: 'A transfer is still running. Disconnecting cancels it.',
        confirmLabel: 'Disconnect',
        isDestructive: true,
      }));
    if (isConfirmed) sessions.closeSession(id);
  };
}
