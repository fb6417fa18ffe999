import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { createToolError, type Probe } from '../engine/probe';
import type { ProcessRef } from './processDetailsProbe';

export type KillSignal = 'TERM' | 'KILL';
export type SignalOutcome = 'ended' | 'stillRunning' | 'processChanged' | 'notPermitted';

const OUTCOMES: SignalOutcome[] = ['ended', 'stillRunning', 'processChanged', 'notPermitted'];

/** Compares the start time, signals and waits up to 3 s for the exit, all in one remote command. */
export function createSignalProbe(
  { pid, startTime }: ProcessRef,
  /** '0' sends nothing, and only waits. */
  signal: KillSignal | '0',
): Probe<SignalOutcome> {
  const script = `set -f
is_same_process() {
  stat=$(cat /proc/${pid}/stat 2>/dev/null) || return 1
  set -- \${stat##*) }
  [ "$1" != Z ] && [ "\${20}" = ${quoteShellArgument(startTime)} ]
}
is_same_process || { echo processChanged; exit; }
kill -s ${signal} ${pid} 2>/dev/null || { is_same_process && echo notPermitted || echo processChanged; exit; }
for delay in 0.1 0.4 0.5 1 1; do sleep $delay; is_same_process || { echo ended; exit; }; done
echo stillRunning`;
  return {
    name: 'signal',
    // A shell of its own shares no variable or function with the other probes.
    commands: [`exec sh -c ${quoteShellArgument(script)}`],
    parse(result) {
      const outcome = OUTCOMES.find((name) => result.output.trimEnd().endsWith(name));
      if (!outcome) throw createToolError(result);
      return outcome;
    },
  };
}
