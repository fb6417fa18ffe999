import { getErrorCode } from '../../../types/errors';
import type { TelemetryEngine } from '../TelemetryEngine';
import {
  createActionWaitProbe,
  createContainerActionProbe,
  type ContainerAction,
} from './containerCommands';
import { createContainerListProbe } from './containerListProbe';
import type { Container } from './parseContainers';

const RETRY_DELAY_MS = 2000;

/** Never settles if the session closes first. */
function waitForPolling({ store }: TelemetryEngine): Promise<void> {
  return new Promise((resolve) => {
    if (store.getState().isPolling) return void setTimeout(resolve, RETRY_DELAY_MS);
    const unsubscribe = store.subscribe(({ isPolling }) => {
      if (!isPolling) return;
      unsubscribe();
      resolve();
    });
  });
}

export interface ActionOutcome {
  /** Undefined when the container no longer exists. */
  container: Container | undefined;
  /** True when the engine's own answer was lost with the connection. */
  wasInterrupted: boolean;
}

/** Starts `action` once, follows it across lost connections, and reads the state that it reached. */
export async function runContainerAction(
  engine: TelemetryEngine,
  target: Container,
  action: ContainerAction,
  onInterruption: () => void,
): Promise<ActionOutcome> {
  let wasInterrupted = false;
  for (;;) {
    try {
      const createProbe = wasInterrupted ? createActionWaitProbe : createContainerActionProbe;
      await engine.runProbe(createProbe(target, action));
      const containers = await engine.runProbe(createContainerListProbe(target.engine));
      return { container: containers.find(({ id }) => id === target.id), wasInterrupted };
    } catch (error) {
      if (!['connectionLost', 'channelClosed'].includes(getErrorCode(error))) throw error;
      if (!wasInterrupted) onInterruption();
      wasInterrupted = true;
      await waitForPolling(engine);
    }
  }
}
