import { getEntryName, getParentPath, isSameOrAncestor } from '../mobile/src/services/files/paths';
import { CodedError } from '../mobile/src/types/errors';
import type { FileEntry, FileHandle, FileStatus, LocalFileSystem } from '../mobile/src/types/files';

interface MemoryNode {
  path: string;
  kind: 'file' | 'directory';
  data: Uint8Array<ArrayBuffer>;
  size: number;
  modifiedAt: number;
  /** Holds a copy of the data until it is revoked. */
  uri?: string;
}

/** Resolves `.` and `..` as a server does. The home directory is the root. */
function normalizePath(path: string): string {
  return path.replace(/^\.(\/|$)/, '/').replace(/\/[^/]+\/\.\.(?=\/|$)/g, '') || '/';
}

/** The device's files for the preview and for tests. Names are case-insensitive. */
export class MemoryFileSystem implements LocalFileSystem {
  private readonly nodes = new Map<string, MemoryNode>();

  constructor() {
    this.addNode('/', 'directory');
  }

  /** Every path below the root. */
  listPaths(): string[] {
    return [...this.nodes.values()]
      .map(({ path }) => path)
      .sort()
      .slice(1);
  }

  readBytes(path: string): Uint8Array<ArrayBuffer> {
    const { data, size } = this.getNode(path);
    return data.subarray(0, size);
  }

  /** Also creates the parent directories. */
  writeBytes(path: string, data: Uint8Array): void {
    for (let parent = getParentPath(path); !this.findNode(parent); parent = getParentPath(parent))
      this.addNode(parent, 'directory');
    Object.assign(this.addNode(path, 'file'), { data: new Uint8Array(data), size: data.length });
  }

  getUri(path: string): string {
    return (this.getNode(path).uri ??= URL.createObjectURL(new Blob([this.readBytes(path)])));
  }

  async getRealPath(path: string): Promise<string> {
    return normalizePath(path);
  }

  async getStatus(path: string): Promise<FileStatus | null> {
    const node = this.findNode(path);
    return node ? getNodeStatus(node) : null;
  }

  async listDirectory(path: string): Promise<FileEntry[]> {
    const directory = this.getNode(path);
    return [...this.nodes.values()]
      .filter((node) => node !== directory && this.findNode(getParentPath(node.path)) === directory)
      .map((node) => ({ name: getEntryName(node.path), ...getNodeStatus(node) }));
  }

  async openFile(path: string): Promise<FileHandle> {
    const node = this.getNode(path);
    return {
      read: async (offset, length) => node.data.slice(offset, Math.min(offset + length, node.size)),
      async write(offset, data) {
        node.size = Math.max(node.size, offset + data.length);
        if (node.size > node.data.length) {
          const grownData = new Uint8Array(node.size * 2);
          grownData.set(node.data);
          node.data = grownData;
        }
        node.data.set(data, offset);
      },
      close: async () => {},
    };
  }

  async createFile(path: string): Promise<FileHandle> {
    this.getNode(getParentPath(path));
    this.addNode(path, 'file');
    return this.openFile(path);
  }

  async createDirectory(path: string): Promise<void> {
    this.assertAbsent(path);
    this.addNode(path, 'directory');
  }

  async removeFile(path: string): Promise<void> {
    const node = this.getNode(path);
    if (node.uri) URL.revokeObjectURL(node.uri);
    this.nodes.delete(node.path.toLowerCase());
  }

  removeDirectory(path: string): Promise<void> {
    return this.removeFile(path);
  }

  async renameEntry(oldPath: string, newPath: string): Promise<void> {
    const [sourcePath, destinationPath] = [this.getNode(oldPath).path, normalizePath(newPath)];
    this.assertAbsent(destinationPath);
    for (const [key, node] of [...this.nodes]) {
      if (!isSameOrAncestor(sourcePath.toLowerCase(), key)) continue;
      this.nodes.delete(key);
      node.path = destinationPath + node.path.slice(sourcePath.length);
      this.nodes.set(node.path.toLowerCase(), node);
    }
  }

  async overwriteAtomically(): Promise<boolean> {
    return false;
  }

  private addNode(path: string, kind: MemoryNode['kind']): MemoryNode {
    const node = {
      path: normalizePath(path),
      kind,
      data: new Uint8Array(),
      size: 0,
      modifiedAt: Date.now(),
    };
    this.nodes.set(node.path.toLowerCase(), node);
    return node;
  }

  private findNode(path: string): MemoryNode | undefined {
    return this.nodes.get(normalizePath(path).toLowerCase());
  }

  private getNode(path: string): MemoryNode {
    const node = this.findNode(path);
    if (!node) throw new CodedError('notFound', `No such entry: path=${path}`);
    return node;
  }

  private assertAbsent(path: string): void {
    if (this.findNode(path)) throw new CodedError('alreadyExists', `Entry exists: path=${path}`);
  }
}

function getNodeStatus({ kind, size, modifiedAt }: MemoryNode): FileStatus {
  return { kind, size, modifiedAt, mode: null };
}
