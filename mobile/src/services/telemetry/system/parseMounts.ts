import { splitLines } from '../parseValues';

export interface Mount {
  path: string;
  /** `df` can hang on such a mount, so it is read apart from local disks. */
  isNetwork: boolean;
}

const MAX_MOUNT_COUNT = 32;
const NETWORK_TYPE =
  /^(nfs4?|cifs|smb3|ceph|lustre|gpfs|beegfs|wekafs|9p|virtiofs|fuse(\.(sshfs|glusterfs|juicefs|mfs|ceph-fuse|mergerfs))?)$/;
const SYSTEM_PATH =
  /^\/(proc|sys|dev|etc|snap|run(?!\/media)|var\/lib\/(docker|kubelet|containers))\//;

/** The writable file systems in /proc/self/mounts that hold data, each at its shortest path. */
export function parseMounts(text: string): Mount[] {
  const mountsByDevice = new Map<string, Mount>();
  for (const line of splitLines(text)) {
    const [device = '', escapedPath = '', type = '', options = ''] = line.split(' ');
    const path = escapedPath.replace(/\\([0-7]{3})/g, (_match, octal: string) =>
      String.fromCharCode(parseInt(octal, 8)),
    );
    const isNetwork = NETWORK_TYPE.test(type);
    const isDataMount = path === '/' || isNetwork || type === 'zfs' || device.startsWith('/dev/');
    if (!isDataMount || !options.startsWith('rw') || SYSTEM_PATH.test(path)) continue;
    const knownPath = mountsByDevice.get(device)?.path;
    if (path.includes('\n') || (knownPath && knownPath.length <= path.length)) continue;
    mountsByDevice.set(device, { path, isNetwork });
  }
  const mountsByPath = new Map([...mountsByDevice.values()].map((mount) => [mount.path, mount]));
  return [...mountsByPath.values()]
    .sort((first, second) => first.path.length - second.path.length)
    .slice(0, MAX_MOUNT_COUNT);
}
