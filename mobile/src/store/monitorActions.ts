import { describeError } from '../services/describeError';
import { type ContainerAction } from '../services/telemetry/containers/containerCommands';
import type { Container } from '../services/telemetry/containers/parseContainers';
import {
  runContainerAction,
  type ActionOutcome,
} from '../services/telemetry/containers/runContainerAction';
import type { ServerTelemetry } from '../services/telemetry/createServerTelemetry';
import type { ProcessRef } from '../services/telemetry/processes/processDetailsProbe';
import {
  createSignalProbe,
  type KillSignal,
  type SignalOutcome,
} from '../services/telemetry/processes/signalProbe';
import { CodedError, getErrorCode, type ErrorCode } from '../types/errors';
import type { Notice, NoticeStore } from './noticeStore';
import type { PromptStore } from './promptStore';

const MAX_DETAIL_LENGTH = 300;
const EXIT_CHECK_DELAY_MS = 1000;

const OUTCOME_ERROR_CODES: Record<Exclude<SignalOutcome, 'ended'>, ErrorCode> = {
  stillRunning: 'processStillRunning',
  processChanged: 'processChanged',
  notPermitted: 'processNotOwned',
};

export const CONTAINER_ACTION_TEXT: Record<
  ContainerAction,
  { label: string; effect: string; progress: string; result: string }
> = {
  start: {
    label: 'Start',
    effect: 'It runs its command again.',
    progress: 'Starting',
    result: 'Started',
  },
  stop: {
    label: 'Stop',
    effect: 'It is asked to shut down, and killed if it takes too long.',
    progress: 'Stopping',
    result: 'Stopped',
  },
  restart: {
    label: 'Restart',
    effect: 'It stops and starts again. Requests in progress are lost.',
    progress: 'Restarting',
    result: 'Restarted',
  },
  unpause: {
    label: 'Unpause',
    effect: 'Its processes continue where they were.',
    progress: 'Unpausing',
    result: 'Unpaused',
  },
  kill: {
    label: 'Kill',
    effect: 'It ends at once, with no chance to save its work.',
    progress: 'Killing',
    result: 'Killed',
  },
};

/** Claims the action's result only if the engine confirmed it and the state agrees. */
function describeOutcome(
  name: string,
  action: ContainerAction,
  { container, wasInterrupted }: ActionOutcome,
): Notice {
  const expectedStates =
    action === 'stop' || action === 'kill' ? ['exited', 'stopped', 'removed'] : ['running'];
  const isExpected = expectedStates.includes(container?.state ?? 'removed');
  if (isExpected && !wasInterrupted)
    return { tone: 'success', text: `${CONTAINER_ACTION_TEXT[action].result} ${name}.` };
  const text = container
    ? `${name} ${container.state === 'exited' ? 'has' : 'is'} ${container.state}. Status: ${container.status}.`
    : `${name} has exited and was removed.`;
  return { tone: isExpected ? 'info' : 'error', text };
}

/** Calls `onExit` when the process has gone, unless the result was called before. */
function watchProcessExit(telemetry: ServerTelemetry, target: ProcessRef, onExit: () => void) {
  let isStopped = false;
  let timer = setTimeout(checkProcess, EXIT_CHECK_DELAY_MS);
  async function checkProcess() {
    const outcome = await telemetry.engine
      .runProbe(createSignalProbe(target, '0'))
      .catch(() => null);
    if (isStopped) return;
    if (outcome === 'ended' || outcome === 'processChanged') onExit();
    else timer = setTimeout(checkProcess, EXIT_CHECK_DELAY_MS);
  }
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

interface Dependencies {
  prompts: PromptStore;
  notices: NoticeStore;
}

/** The commands that change something on a server. Each asks first, and never rejects. */
export function createMonitorActions({ prompts, notices }: Dependencies) {
  function showFailure(error: unknown): void {
    const { title, message, detail } = describeError(error, { feature: 'telemetry' });
    // A reading is retried, but an action is not.
    const isUnanswered = ['timeout', 'channelClosed'].includes(getErrorCode(error));
    const advice = isUnanswered ? 'Check whether the action took effect.' : (detail ?? message);
    notices.showNotice({ tone: 'error', text: `${title}. ${advice}`, cause: error });
  }

  async function signalProcess(
    telemetry: ServerTelemetry,
    target: ProcessRef,
    signal: KillSignal,
    onSignal?: () => void,
  ) {
    const isFirstSignal = signal === 'TERM';
    const exit = new AbortController();
    const stopWatching = isFirstSignal
      ? null
      : watchProcessExit(telemetry, target, () => exit.abort());
    const isConfirmed = await prompts.requestConfirmation(
      {
        title: isFirstSignal
          ? `Kill process ${target.pid}?`
          : `Process ${target.pid} is still running`,
        message: isFirstSignal
          ? `This process of ${target.user} receives SIGTERM, so it can save its work and exit.`
          : 'It may still be saving its work. SIGKILL ends it at once.',
        detail: target.command.slice(0, MAX_DETAIL_LENGTH),
        confirmLabel: isFirstSignal ? 'Kill' : 'Send SIGKILL',
        cancelLabel: isFirstSignal ? 'Cancel' : 'Let it finish',
        isDestructive: true,
      },
      exit.signal,
    );
    stopWatching?.();
    if (exit.signal.aborted)
      notices.showNotice({ tone: 'success', text: 'The process has ended.' });
    if (!isConfirmed) return;
    notices.showNotice({ text: `Sending SIG${signal} to ${target.pid}…` });
    const outcome = await telemetry.engine.runProbe(createSignalProbe(target, signal));
    if (outcome === 'ended' || outcome === 'stillRunning') onSignal?.();
    if (outcome === 'ended') {
      notices.showNotice({ tone: 'success', text: 'The process has ended.' });
    } else if (outcome === 'stillRunning' && isFirstSignal) {
      await signalProcess(telemetry, target, 'KILL');
    } else {
      const message = `Process did not end: pid=${target.pid} signal=${signal}`;
      notices.showError(new CodedError(OUTCOME_ERROR_CODES[outcome], message));
    }
  }

  async function changeContainer(
    telemetry: ServerTelemetry,
    container: Container,
    action: ContainerAction,
  ): Promise<void> {
    const { label, effect, progress } = CONTAINER_ACTION_TEXT[action];
    const isConfirmed = await prompts.requestConfirmation({
      title: `${label} ${container.name}?`,
      message: effect,
      detail: container.image,
      confirmLabel: 'Confirm',
      isDestructive: action !== 'start' && action !== 'unpause',
    });
    if (!isConfirmed) return;
    const { pendingActions } = telemetry;
    const pendingAction = pendingActions.getState()[container.id];
    // Kill is the way out of a slow stop.
    if (pendingAction && action !== 'kill')
      return notices.showNotice({
        text: `${container.name} is still ${pendingAction.toLowerCase()}.`,
      });
    pendingActions.setState({ [container.id]: progress });
    try {
      const outcome = await runContainerAction(telemetry.engine, container, action, () =>
        notices.showNotice({
          text: `No connection. The state of ${container.name} is shown when it is back.`,
        }),
      );
      notices.showNotice(describeOutcome(container.name, action, outcome));
    } catch (error) {
      showFailure(error);
    }
    await telemetry.containers.refresh();
    pendingActions.setState({ [container.id]: undefined });
  }

  return {
    /** `onSignal` is called once the process has received SIGTERM. */
    killProcess: (telemetry: ServerTelemetry, target: ProcessRef, onSignal?: () => void) =>
      signalProcess(telemetry, target, 'TERM', onSignal).catch(showFailure),
    changeContainer,
  };
}
