import type { SshConnection, TerminalSize } from '../../types/ssh';
import { convertToBinaryText } from './binaryText';
import type { PaneChannel } from './paneChannel';
import { wrapPosixScript } from './paneLaunch';

/** Runs `script`, or else the login shell, on a pty that ends with the connection. */
export async function openOrdinaryChannel(
  connection: SshConnection,
  script: string | undefined,
  size: TerminalSize,
  signal: AbortSignal,
): Promise<PaneChannel> {
  const channel = await connection.openShell(size, script && wrapPosixScript(script), { signal });
  return {
    listen(listener) {
      listener.onReady(null);
      channel.listen({
        onData: (data) => listener.onOutput(convertToBinaryText(data)),
        onClose: (exitCode) => listener.onEnd({ reason: 'exited', exitCode }),
      });
    },
    write: (data) => void channel.write(data),
    confirmDelivery: () => connection.ping(),
    resize: (nextSize) => channel.resize(nextSize),
    pause: () => channel.pause(),
    resume: () => channel.resume(),
    close: () => channel.close(),
    async terminate() {
      channel.close();
      return true;
    },
  };
}
