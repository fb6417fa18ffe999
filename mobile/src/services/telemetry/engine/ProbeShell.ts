import { v4 as createUuid } from 'uuid';

import { CodedError } from '../../../types/errors';
import { findLoginRestriction } from '../../../types/loginRestriction';
import { SSH_TIMEOUT_MS, type ExecChannel, type PooledChannel } from '../../../types/ssh';
import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { DEFAULT_MAX_OUTPUT_BYTES, type CommandResult, type Probe } from './probe';
import { buildToolPathCommand, parseLoginPath } from './toolPath';

const MAX_STARTUP_TEXT_LENGTH = 16_384;
const KILLED_EXIT_CODE = 137;

// run_probe MARKER SECONDS SCRIPT. With 0 seconds, SCRIPT runs in this shell. A SCRIPT that is one
// `exec` command needs no shell of its own.
// `timeout` kills its whole process group, itself included. A member that the kernel holds in
// state D survives that, so the loop delays the end marker until it exits. Its `echo` ends the
// shell with SIGPIPE once the channel has closed.
const PRELUDE = `exec 2>&1
export LC_ALL=C
has_timeout=; timeout -s KILL 5 true 2>/dev/null && has_timeout=1
run_probe() {
  export probe_marker="$1"
  if [ "$2" = 0 ]; then command eval "$3" </dev/null
  else
    case $3 in 'exec '*) program=\${3#exec };; *) program='sh -c "$3"';; esac
    eval "exec \${has_timeout:+timeout -s KILL $2} $program" </dev/null & wait $!
  fi
  exit_code=$?
  while [ $exit_code = ${KILLED_EXIT_CODE} ] && grep -qs ") D [0-9]* $! " /proc/[0-9]*/stat; do echo; sleep 1; done
  printf '\\n%s %s\\n%s end\\n' "$1" $exit_code "$1"
}
`;
const COMMAND_SEPARATOR = `\nprintf '\\n%s %s\\n' "$probe_marker" $?\n`;

interface PendingRequest {
  receiveText(text: string, byteCount: number): void;
  reject(error: Error): void;
}

/** One long-lived `sh` that runs probes in sequence. */
export class ProbeShell {
  isClosed = false;
  private request: PendingRequest | null = null;
  private hasResponded = false;
  /** The end of what the server printed before the first answer. */
  private startupText = '';
  /** The script that the shell holds in a variable, by probe name, so that it is sent once. */
  private readonly storedScripts = new Map<string, string>();

  constructor(
    private readonly channel: PooledChannel<ExecChannel>,
    loginPath: string | null = null,
  ) {
    const decoder = new TextDecoder();
    channel.listen({
      onData: (data) => {
        const text = decoder.decode(data, { stream: true });
        this.recordStartupText(text);
        this.request?.receiveText(text, data.length);
      },
      onErrorData: (data) => this.recordStartupText(new TextDecoder().decode(data)),
      onClose: (exitCode) => {
        const code = this.hasResponded
          ? 'channelClosed'
          : (findLoginRestriction(this.startupText) ??
            (exitCode === null ? 'channelClosed' : 'shellUnavailable'));
        this.close(new CodedError(code, `Probe shell ended: exitCode=${exitCode}`));
      },
    });
    this.writeText(`${PRELUDE}${buildToolPathCommand(loginPath)}\n`);
  }

  /** The login's PATH, once a shell that was not given one has started. */
  getLoginPath(): string | null {
    return parseLoginPath(this.startupText);
  }

  /** Settles only when the commands have ended or the channel has closed. */
  runCommands(probe: Probe<unknown>): Promise<CommandResult[]> {
    const { name, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES } = probe;
    // Random for each request and never in an argument list, so that no output can forge a frame.
    const marker = createUuid().slice(-12);
    const endLine = `\n${marker} end\n`;

    this.channel.markBusy();
    return new Promise<string>((resolve, reject) => {
      const chunks: string[] = [];
      let tail = '';
      let totalByteCount = 0;
      this.request = {
        reject,
        receiveText: (text, byteCount) => {
          totalByteCount += byteCount;
          if (totalByteCount > maxOutputBytes) {
            const message = `Probe output is too large: name=${name} maxOutputBytes=${maxOutputBytes}`;
            this.close(new CodedError('outputLimit', message));
            return;
          }
          chunks.push(text);
          tail = tail.slice(-endLine.length) + text;
          if (!tail.includes(endLine)) return;
          this.request = null;
          this.hasResponded = true;
          resolve(chunks.join(''));
        },
      };
      this.sendRequest(probe, marker);
    }).then((output) => splitResults(probe, marker, output));
  }

  /** Lets the pool close this shell for another request, until the next `runCommands`. */
  markIdle(): void {
    this.channel.markIdle(() =>
      this.close(new CodedError('channelClosed', 'Probe shell was reclaimed')),
    );
  }

  close(error: Error): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.request?.reject(error);
    this.request = null;
    this.channel.close();
  }

  private recordStartupText(text: string): void {
    if (this.hasResponded || this.getLoginPath() !== null) return;
    this.startupText = this.startupText.slice(-MAX_STARTUP_TEXT_LENGTH) + text;
  }

  private sendRequest(probe: Probe<unknown>, marker: string): void {
    const { name, commands, isInline, timeoutMs = SSH_TIMEOUT_MS } = probe;
    const script = commands.join(COMMAND_SEPARATOR);
    const assignment =
      this.storedScripts.get(name) === script
        ? ''
        : `script_${name}=${quoteShellArgument(script)}\n`;
    this.storedScripts.set(name, script);
    const timeoutSeconds = isInline ? 0 : Math.ceil(timeoutMs / 1000);
    // Only the first output follows startup text. Each write costs sshd a wakeup and a packet.
    const beginCommand = this.hasResponded ? '' : `printf '\\n%s begin\\n' ${marker}\n`;
    this.writeText(
      `${assignment}${beginCommand}run_probe ${marker} ${timeoutSeconds} "$script_${name}"\n`,
    );
  }

  private writeText(text: string): void {
    void this.channel.write(new TextEncoder().encode(text));
  }
}

/** Commands that did not run, because an earlier one exited the shell, get its exit code. */
function splitResults(probe: Probe<unknown>, marker: string, output: string): CommandResult[] {
  const afterStartupText = output.split(`\n${marker} begin\n`).at(-1);
  // Each frame is an exit code and the next command's output, so the first gets a placeholder.
  const frames = `0\n${afterStartupText}`.split(`\n${marker} `).slice(0, -1);
  const exitCodes = frames.slice(1).map((frame) => parseInt(frame, 10));
  const lastExitCode = exitCodes[exitCodes.length - 1] ?? 1;
  if (lastExitCode === KILLED_EXIT_CODE) {
    throw new CodedError('timeout', `Probe was killed at its timeout: name=${probe.name}`);
  }
  return probe.commands.map((_command, index) => {
    const frame = index < exitCodes.length ? (frames[index] ?? '') : '';
    return {
      output: frame.slice(frame.indexOf('\n') + 1),
      exitCode: exitCodes[index] ?? lastExitCode,
    };
  });
}
