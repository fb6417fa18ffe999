import { CodedError } from '../../types/errors';
import { SSH_TIMEOUT_MS, type ChannelOptions, type SshConnection } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import { withTimeout } from '../../types/withTimeout';

export interface ScriptResult {
  /** Null when the script was ended by a signal. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ScriptOptions extends ChannelOptions {
  /** Starts when the channel is open. */
  timeoutMs?: number;
  maxOutputBytes?: number;
}

const DEFAULT_MAX_OUTPUT_BYTES = 4 * 1024 * 1024;

// Separates the script's output from text that the login shell's startup files print.
const START_MARKER = '--tensorside-output--\n';

/**
 * Runs a POSIX `sh` script on its own channel. The script travels on stdin, so the login shell
 * (which may be fish or tcsh) never parses it and it does not appear in the process list.
 */
export async function runScript(
  connection: SshConnection,
  script: string,
  {
    timeoutMs = SSH_TIMEOUT_MS,
    maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES,
    ...channelOptions
  }: ScriptOptions = {},
): Promise<ScriptResult> {
  const channel = await connection.openExec('sh', channelOptions);
  const result = collectResult(channel, maxOutputBytes);
  // The braces make sh read the whole script first, so that no command consumes the rest of it.
  const input = `printf %s '${START_MARKER}'\n{\n${script}\n} </dev/null\n`;
  void channel.write(new TextEncoder().encode(input));
  channel.end();
  try {
    return await withTimeout(result, 'Script', timeoutMs);
  } catch (error) {
    channel.close();
    throw error;
  }
}

function collectResult(channel: ByteStream, maxOutputBytes: number): Promise<ScriptResult> {
  return new Promise((resolve, reject) => {
    const output = { stdout: '', stderr: '' };
    let byteCount = 0;
    const createCollector = (streamName: keyof typeof output) => {
      const decoder = new TextDecoder();
      return (data: Uint8Array) => {
        byteCount += data.length;
        if (byteCount <= maxOutputBytes) {
          output[streamName] += decoder.decode(data, { stream: true });
        } else {
          const message = `Script output is too large: maxOutputBytes=${maxOutputBytes}`;
          reject(new CodedError('outputLimit', message));
        }
      };
    };

    channel.listen({
      onData: createCollector('stdout'),
      onErrorData: createCollector('stderr'),
      onClose(exitCode) {
        const markerIndex = output.stdout.indexOf(START_MARKER);
        const stdout =
          markerIndex < 0 ? '' : output.stdout.slice(markerIndex + START_MARKER.length);
        resolve({ exitCode, stdout, stderr: output.stderr });
      },
    });
  });
}
