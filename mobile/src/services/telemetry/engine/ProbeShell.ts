import { v4 as createUuid } from 'uuid';

import { CodedError } from '../../../types/errors';
import { findLoginRestriction } from '../../../types/loginRestriction';
import { SSH_TIMEOUT_MS, type ExecChannel, type PooledChannel } from '../../../types/ssh';
import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { decodeOutput } from './outputChanges';
import { DEFAULT_MAX_OUTPUT_BYTES, type CommandResult, type Probe } from './probe';
import { COMMAND_SEPARATOR, KILLED_EXIT_CODE, SHELL_PRELUDE } from './shellPrelude';
import { buildLoginPathCommand, parseLoginPath } from './toolPath';

const MAX_STARTUP_TEXT_LENGTH = 16_384;

interface PendingRequest {
  receiveText(text: string, byteCount: number): void;
  reject(error: Error): void;
}

/** One long-lived `sh` that runs probes in sequence. */
export class ProbeShell {
  isClosed = false;
  private request: PendingRequest | null = null;
  private hasResponded = false;
  private hasLoginPath = false;
  /** True until a request is answered that follows the shell's start or the login's. */
  private isStarting = true;
  /** The end of what the server printed while `isStarting`. */
  private startupText = '';
  /** The script that the shell holds in a variable, by probe name, so that it is sent once. */
  private readonly storedScripts = new Map<string, string>();
  /** The output that the shell holds in a variable, by probe name, and sends changes to. */
  private readonly storedOutputs = new Map<string, string>();

  constructor(private readonly channel: PooledChannel<ExecChannel>) {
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
    this.writeText(SHELL_PRELUDE);
  }

  /** The login's PATH, once this shell has looked it up. */
  getLoginPath(): string | null {
    return parseLoginPath(this.startupText);
  }

  /**
   * Settles only when the commands have ended or the channel has closed. With a null `loginPath`,
   * the first probe that is not early looks it up.
   */
  runCommands(probe: Probe<unknown>, loginPath: string | null): Promise<CommandResult[]> {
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
          this.isStarting = false;
          resolve(chunks.join(''));
        },
      };
      if (!probe.isEarly) this.addLoginPath(loginPath);
      this.sendRequest(probe, marker);
    }).then((output) => splitResults(probe, marker, this.restoreOutput(name, marker, output)));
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
    if (!this.isStarting || this.getLoginPath() !== null) return;
    this.startupText = this.startupText.slice(-MAX_STARTUP_TEXT_LENGTH) + text;
  }

  private addLoginPath(loginPath: string | null): void {
    if (this.hasLoginPath) return;
    this.hasLoginPath = true;
    this.isStarting = true;
    this.writeText(buildLoginPathCommand(loginPath));
  }

  /** Replaces the changes in `response`, if it has any, with the output that they describe. */
  private restoreOutput(name: string, marker: string, response: string): string {
    const pattern = new RegExp(`\\n${marker} encoding=(\\w+)\\n`);
    const [, encoding, body] = response.split(pattern);
    if (encoding === undefined || body === undefined) return response;
    const endIndex = body.lastIndexOf(`\n${marker} `, body.lastIndexOf(`\n${marker} end`) - 1);
    const previousOutput = this.storedOutputs.get(name) ?? '';
    const output = decodeOutput(previousOutput, encoding, body.slice(0, endIndex));
    this.storedOutputs.set(name, output);
    return output + body.slice(endIndex);
  }

  private sendRequest(probe: Probe<unknown>, marker: string): void {
    const { name, commands, isInline, changeUnit, timeoutMs = SSH_TIMEOUT_MS } = probe;
    const script = commands.join(COMMAND_SEPARATOR);
    const assignment =
      this.storedScripts.get(name) === script
        ? ''
        : `script_${name}=${quoteShellArgument(script)}\n`;
    this.storedScripts.set(name, script);
    const timeoutSeconds = isInline ? 0 : Math.ceil(timeoutMs / 1000);
    // Only startup text needs a begin marker. Each write costs sshd a wakeup and a packet.
    const beginCommand = this.isStarting ? `printf '\\n%s begin\\n' ${marker}\n` : '';
    const changeArguments = changeUnit ? ` ${name} ${changeUnit}` : '';
    this.writeText(
      `${assignment}${beginCommand}run_probe ${marker} ${timeoutSeconds} "$script_${name}"${changeArguments}\n`,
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
