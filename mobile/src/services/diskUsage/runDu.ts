import { CodedError } from '../../types/errors';
import type { SshConnection } from '../../types/ssh';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { DU_START_MARKER, type DuOutput } from './DuOutput';

/**
 * sshd does not signal a command without a pty when its channel closes, and du can work for
 * minutes between two writes. So a watcher ends du when stdin closes. The idle I/O class is not
 * used, because a disk that a training run keeps busy would starve it.
 */
function createScript(directory: string): string {
  return `{
cd ${quoteShellArgument(directory)} || exit
echo ${DU_START_MARKER}
priority='nice -n 19'
ionice -c 2 -n 7 true 2>/dev/null && priority="$priority ionice -c 2 -n 7"
exec 3<&0
LC_ALL=C $priority du -akx -d 1 . 2>&1 & du_pid=$!
{ read -r line <&3; kill $du_pid; } >/dev/null 2>&1 & watcher_pid=$!
wait $du_pid
kill $watcher_pid
exit
}
`;
}

/** Measures each entry of `directory` into `output`. Aborting ends du on the server. */
export async function runDu(
  connection: SshConnection,
  directory: string,
  output: DuOutput,
  signal: AbortSignal,
): Promise<void> {
  const channel = await connection.openExec('sh', { signal });
  if (signal.aborted) return channel.close();
  signal.addEventListener('abort', () => channel.close());
  void channel.write(new TextEncoder().encode(createScript(directory)));
  const exitCode = await new Promise<number | null>((onClose) =>
    channel.listen({ onData: (data) => output.addData(data), onClose }),
  );
  if (output.total) return;
  throw new CodedError(
    exitCode === null ? 'connectionLost' : 'diskUsageUnavailable',
    `du printed no total: directory=${directory} exitCode=${exitCode}`,
  );
}
