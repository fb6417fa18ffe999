import { formatDuration } from '../formatValues';
import { formatHostAndPort, formatLogin } from '../profiles/formatAddress';
import type { ConnectionError } from '../sessions/openConnection';
import type { ConnectionAttempt } from './ConnectionRecorder';
import { CONNECTION_EVENT_TITLES } from './logEntry';

export interface StepDescription {
  title: string;
  address: string;
  duration: string;
  hasFailed: boolean;
}

export interface AttemptDescription {
  steps: StepDescription[];
  /** The error's code and technical message. The log omits most such messages. */
  cause: string;
}

function formatStepDuration(durationMs: number): string {
  return durationMs < 1000 ? `${Math.max(0, durationMs)} ms` : formatDuration(durationMs / 1000);
}

/** The steps of `attempt`, whose last one ended with `error`. */
export function describeAttempt(
  { steps, failedAt }: ConnectionAttempt,
  error: ConnectionError,
): AttemptDescription {
  return {
    steps: steps.map(({ event, hop, startedAt }, index) => ({
      title: event === 'connected' ? 'Connected, then lost' : CONNECTION_EVENT_TITLES[event],
      address: event === 'authenticating' ? formatLogin(hop) : formatHostAndPort(hop),
      duration: formatStepDuration(
        (steps[index + 1]?.startedAt ?? failedAt ?? startedAt) - startedAt,
      ),
      hasFailed: index === steps.length - 1,
    })),
    cause: `${error.code}: ${error.message}`,
  };
}

/** Plain text for the clipboard. */
export function formatAttempt({ steps, cause }: AttemptDescription): string {
  const lines = steps.map(({ title, address, duration }) => `${title} (${address}): ${duration}`);
  return [...lines, cause].join('\n');
}
