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

const DATA_PATH = /^(\/var)?\/(home|workspace|data\w*|scratch|mnt|media)(\/|$)/;
const PROGRAM_PATH = /^\/(etc|usr|s?bin|lib\w*|boot|nix|sysroot|ostree)(\/|$)/;

/**
 * Of the paths of one device, the one with the lowest rank is shown. `root` is the directory of
 * the file system that is mounted there, which is not "/" for a bind mount or a subvolume.
 */
function getPathRank(path: string, root: string): number {
  // The root of an OSTree system is a deployment of programs. Its data is under /var.
  if (PROGRAM_PATH.test(path) || (path === '/' && root.includes('/ostree/'))) return 5;
  if (path === '/') return 0;
  if (root === '/') return 1;
  if (DATA_PATH.test(path)) return 2;
  return path === '/var' ? 3 : 4;
}

/** The writable file systems in /proc/self/mountinfo, each at the path where its data lives. */
export function parseMounts(text: string): Mount[] {
  const candidates = splitLines(text).flatMap((line) => {
    const [mountFields = '', fileSystemFields = ''] = line.split(' - ');
    const [, , , root = '', escapedPath = '', options = ''] = mountFields.split(' ');
    const [type = '', device = '', fileSystemOptions = ''] = fileSystemFields.split(' ');
    const path = escapedPath.replace(/\\([0-7]{3})/g, (_match, octal: string) =>
      String.fromCharCode(parseInt(octal, 8)),
    );
    const isNetwork = NETWORK_TYPE.test(type);
    const isDataMount = path === '/' || isNetwork || type === 'zfs' || device.startsWith('/dev/');
    const isWritable = options.startsWith('rw') && fileSystemOptions.startsWith('rw');
    if (!isDataMount || !isWritable || SYSTEM_PATH.test(path) || path.includes('\n')) return [];
    return { device, path, isNetwork, rank: getPathRank(path, root) };
  });
  candidates.sort(
    (first, second) => first.rank - second.rank || first.path.length - second.path.length,
  );

  const mountsByDevice = new Map<string, Mount>();
  for (const { device, path, isNetwork } of candidates) {
    if (!mountsByDevice.has(device)) mountsByDevice.set(device, { path, isNetwork });
  }
  const mountsByPath = new Map([...mountsByDevice.values()].map((mount) => [mount.path, mount]));
  return [...mountsByPath.values()]
    .sort((first, second) => first.path.length - second.path.length)
    .slice(0, MAX_MOUNT_COUNT);
}
