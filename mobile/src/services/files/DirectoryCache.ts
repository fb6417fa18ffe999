import type { FileEntry, FileSystem } from '../../types/files';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { ignoreRefusal, isRemoteFileSystem } from './createRemoteFileSystem';
import { getNumberedName } from './paths';

// ls marks an access control list, and on macOS any attribute. On Linux no base tool lists the rest.
const PRINT_USER_ATTRIBUTES = `import os, sys
for entry in os.scandir(sys.argv[1]):
    try: names = os.listxattr(entry.path, follow_symlinks=False)
    except OSError: continue
    if any(name.startswith("user.") for name in names): print(1); break`;

/** Calls `load` once per path, and again only after it has failed. */
function cacheByPath<Value>(load: (path: string) => Promise<Value>) {
  const promises = new Map<string, Promise<Value>>();
  return (path: string): Promise<Value> => {
    let promise = promises.get(path);
    if (!promise) {
      promises.set(path, (promise = load(path)));
      promise.catch(() => promises.delete(path));
    }
    return promise;
  };
}

/** What one operation knows about its destination directories. Each is listed at most once. */
export class DirectoryCache {
  constructor(private readonly fileSystem: FileSystem) {}

  readonly getEntries = cacheByPath(async (path): Promise<Map<string, FileEntry>> => {
    const entries = await this.fileSystem.listDirectory(path);
    return new Map(entries.map((entry) => [entry.name, entry]));
  });

  /** Whether any entry has extended attributes, which SFTP cannot see. False if unknown. */
  readonly hasExtendedAttributes = cacheByPath(async (path) => {
    if (!isRemoteFileSystem(this.fileSystem)) return false;
    const directory = quoteShellArgument(`${path}/`);
    const script = `if ls -lnAq ${directory} | grep -q '^..........[+@]'; then echo 1
else python3 -IS -c ${quoteShellArgument(PRINT_USER_ATTRIBUTES)} ${directory}; fi`;
    return (await this.fileSystem.runScript(script, 'background').catch(ignoreRefusal)) === '1';
  });

  // In lower case, because a disk can be case-insensitive.
  private readonly getUsedNames = cacheByPath(
    async (path) =>
      new Set([...(await this.getEntries(path)).keys()].map((name) => name.toLowerCase())),
  );

  /** The first numbered variant of `name` that is neither in `directory` nor reserved already. */
  async reserveUnusedName(directory: string, name: string, isDirectory: boolean): Promise<string> {
    const usedNames = await this.getUsedNames(directory);
    for (let copyNumber = 2; ; copyNumber += 1) {
      const numberedName = getNumberedName(name, copyNumber, isDirectory);
      if (usedNames.has(numberedName.toLowerCase())) continue;
      usedNames.add(numberedName.toLowerCase());
      return numberedName;
    }
  }
}
