import type { Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import { splitLines } from '../parseValues';
import { createProcessDetailsProbe } from '../processes/processDetailsProbe';

export interface ListeningSocket {
  /** As bound: `0.0.0.0`, `::`, `127.0.0.1`, `::1`... Connect to `getConnectAddress(address)`. */
  address: string;
  port: number;
  uid: number;
  inode: number;
  /** Null for another user's socket, unless the login is root. */
  pid: number | null;
  commandLine: string | null;
}

/** The address at which a socket that is bound to `address` is reached from the server itself. */
export function getConnectAddress(address: string): string {
  if (address === '' || address === '0.0.0.0') return '127.0.0.1';
  return address === '::' ? '::1' : address;
}

/** Each 32-bit word is byte-reversed, as on every little-endian host. */
function parseAddress(hex: string): string {
  const bytes = (hex.match(/.{8}/g) ?? []).flatMap((word) => (word.match(/../g) ?? []).reverse());
  if (bytes.length === 4 || /^0{20}FFFF/.test(bytes.join(''))) {
    return bytes
      .slice(-4)
      .map((byte) => parseInt(byte, 16))
      .join('.');
  }
  const groups = (bytes.join('').match(/.{4}/g) ?? []).map((group) =>
    parseInt(group, 16).toString(16),
  );
  return groups.join(':').replace(/(^|:)0(:0)+(:|$)/, '::');
}

export function parseListeningSockets(output: string): ListeningSocket[] {
  return splitLines(output).flatMap((line) => {
    const fields = line.trim().split(/\s+/);
    const [addressHex = '', portHex = ''] = fields[1]?.split(':') ?? [];
    if (fields[3] !== '0A') return [];
    return {
      address: parseAddress(addressHex),
      port: parseInt(portHex, 16),
      uid: Number(fields[7]),
      inode: Number(fields[9]),
      pid: null,
      commandLine: null,
    };
  });
}

// Most of the cost is the kernel's walk through its table of connections. Linux lists the listeners
// first, so sed quits at the first other row, and a table with no socket is not read. gVisor, which
// has no sockstat, mixes the rows. Row numbers are left out, since they change with other sockets.
const SOCKET_SCRIPT = `[ -e /proc/net/sockstat ] && other_row=q || other_row=d
filter="1d; / 0A /!$other_row; s/^[^:]*//p"
{ read -r _ _ ipv6_count _ </proc/net/sockstat6; [ "$ipv6_count" = 0 ] || sed -n "$filter" /proc/net/tcp6; } 2>/dev/null
exec sed -n "$filter" /proc/net/tcp`;

/** Every listening socket, without its owner. */
export const socketProbe: Probe<ListeningSocket[]> = {
  name: 'listeners',
  changeUnit: 'line',
  commands: [SOCKET_SCRIPT],
  parse: ({ output }) => parseListeningSockets(output),
};

/** The lowest PID that holds each inode, which is the parent among forked workers. */
function createOwnerProbe(inodes: number[]): Probe<Map<number, number>> {
  return {
    name: 'listenerOwners',
    commands: [
      String.raw`cd /proc; QUOTING_STYLE=escape ls -ln [0-9]*/fd self/fd 2>/dev/null | awk -v inodes=' ${inodes.join(' ')} ' '
/^[^ ]*\/fd:$/ { pid = $0 + 0 }
pid && NF == 11 && $NF ~ /^socket:/ {
  inode = substr($NF, 9, length($NF) - 9)
  if (index(inodes, " " inode " ") && (!(inode in owner) || pid < owner[inode])) owner[inode] = pid
}
END { for (inode in owner) print inode, owner[inode] }'`,
    ],
    parse: ({ output }) =>
      new Map(splitLines(output).map((line) => line.split(' ').map(Number) as [number, number])),
  };
}

/** Searching every process's descriptors is costly, so it is done only for new sockets. */
export async function readListeners(
  { runner }: ProbeContext,
  previous: ListeningSocket[] | null,
): Promise<ListeningSocket[]> {
  const sockets = await runner.runProbe(socketProbe);
  const knownSockets = new Map(previous?.map((socket) => [socket.inode, socket]));
  const newInodes = sockets.map(({ inode }) => inode).filter((inode) => !knownSockets.has(inode));
  const pidsByInode =
    newInodes.length > 0 ? await runner.runProbe(createOwnerProbe(newInodes)) : null;
  const owners = pidsByInode?.size
    ? await runner.runProbe(createProcessDetailsProbe([...new Set(pidsByInode.values())]))
    : [];

  return sockets.map((socket) => {
    const owner = owners.find(({ pid }) => pid === pidsByInode?.get(socket.inode));
    if (owner) return { ...socket, pid: owner.pid, commandLine: owner.command };
    return knownSockets.get(socket.inode) ?? socket;
  });
}
