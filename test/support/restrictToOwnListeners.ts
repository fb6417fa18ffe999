import { readdirSync, readFileSync, readlinkSync } from 'node:fs';

import { parseListeningSockets } from '../../mobile/src/services/telemetry/network/listenerProbe';
import { CodedError } from '../../mobile/src/types/errors';
import type { SshTransport } from '../../mobile/src/types/ssh';

/** A /proc entry can disappear at any time. */
function readOrDefault<Value>(readValue: () => Value, defaultValue: Value): Value {
  try {
    return readValue();
  } catch {
    return defaultValue;
  }
}

function readText(filePath: string): string {
  return readOrDefault(() => readFileSync(filePath, 'utf8'), '');
}

function isDescendant(pid: number): boolean {
  if (pid === process.pid) return true;
  const parentPid = Number(/^PPid:\s*(\d+)/m.exec(readText(`/proc/${pid}/status`))?.[1]);
  return parentPid > 0 && isDescendant(parentPid);
}

function listOwnDescriptors(): string[] {
  return readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name) && isDescendant(Number(name)))
    .flatMap((pid) =>
      readOrDefault(() => readdirSync(`/proc/${pid}/fd`), []).map((descriptor) =>
        readOrDefault(() => readlinkSync(`/proc/${pid}/fd/${descriptor}`), ''),
      ),
    );
}

/**
 * A test's sshd shares this machine's ports, so discovery sees every listener on it. The result
 * refuses a channel to any port that is held by neither this process nor a descendant.
 */
export function restrictToOwnListeners(transport: SshTransport): SshTransport {
  let ownDescriptors = new Set<string>();

  function isForeignPort(port: number): boolean {
    const descriptors = parseListeningSockets(
      readText('/proc/net/tcp') + readText('/proc/net/tcp6'),
    )
      .filter((socket) => socket.port === port)
      .map(({ inode }) => `socket:[${inode}]`);
    const hasUnknownSocket = () => descriptors.some((name) => !ownDescriptors.has(name));
    if (hasUnknownSocket()) ownDescriptors = new Set(listOwnDescriptors());
    return hasUnknownSocket();
  }

  return {
    async createConnection(target, listener) {
      const connection = await transport.createConnection(target, listener);
      return {
        ...connection,
        async openTcp(host, port) {
          if (!isForeignPort(port)) return connection.openTcp(host, port);
          throw new CodedError('targetRefused', `Listener is not this test's: port=${port}`);
        },
      };
    },
  };
}
