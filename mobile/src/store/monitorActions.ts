import { describeError } from '../services/describeError';
import {
  createContainerActionProbe,
  type ContainerAction,
} from '../services/telemetry/containers/containerCommands';
import type { Container } from '../services/telemetry/containers/parseContainers';
import type { ServerTelemetry } from '../services/telemetry/createServerTelemetry';
import type { ProcessRef } from '../services/telemetry/processes/processDetailsProbe';
import {
  createSignalProbe,
  type KillSignal,
  type SignalOutcome,
} from '../services/telemetry/processes/signalProbe';
import { CodedError, type ErrorCode } from '../types/errors';
import type { NoticeStore } from './noticeStore';
import type { PromptStore } from './promptStore';

const MAX_DETAIL_LENGTH = 300;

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
  kill: {
    label: 'Kill',
    effect: 'It ends at once, with no chance to save its work.',
    progress: 'Killing',
    result: 'Killed',
  },
};

interface Dependencies {
  prompts: PromptStore;
  notices: NoticeStore;
}

/** The commands that change something on a server. Each asks first, and never rejects. */
export function createMonitorActions({ prompts, notices }: Dependencies) {
  function showFailure(error: unknown): void {
    const { title, message, detail } = describeError(error, { feature: 'telemetry' });
    notices.showNotice({ tone: 'error', text: `${title}. ${detail ?? message}`, cause: error });
  }

  async function signalProcess(
    telemetry: ServerTelemetry,
    target: ProcessRef,
    signal: KillSignal,
    onSignal?: () => void,
  ) {
    const isFirstSignal = signal === 'TERM';
    const isConfirmed = await prompts.requestConfirmation({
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
    });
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
    const { label, effect, progress, result } = CONTAINER_ACTION_TEXT[action];
    const isConfirmed = await prompts.requestConfirmation({
      title: `${label} ${container.name}?`,
      message: effect,
      detail: container.image,
      confirmLabel: 'Confirm',
      isDestructive: action !== 'start',
    });
    if (!isConfirmed) return;
    const { pendingActions } = telemetry;
    pendingActions.setState({ [container.id]: progress });
    try {
      await telemetry.engine.runProbe(createContainerActionProbe(container, action));
      notices.showNotice({ tone: 'success', text: `${result} ${container.name}.` });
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
