import type { FileSystem } from '../../types/files';
import { ignoreRefusal, isRemoteFileSystem } from '../files/createRemoteFileSystem';
import { readRange, runWithHandle } from '../files/fileOperations';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { throwIfCancelled } from './copyChunks';
import type { CopyContext } from './copyContext';
import { CHUNK_SIZE } from './RequestWindow';

const CHUNKS_PER_STEP = 32;

/** The SHA-256 of the first `byteCount` bytes. A server that can run commands computes its own. */
export async function hashPrefix(
  { createSha256, requestWindow, signal }: CopyContext,
  fileSystem: FileSystem,
  path: string,
  byteCount: number,
): Promise<string> {
  const isRemote = isRemoteFileSystem(fileSystem);
  if (isRemote) {
    const script = `head -c ${byteCount} <${quoteShellArgument(path)} | { sha256sum || shasum -a 256; }`;
    const output = await fileSystem.runScript(script, 'background').catch(ignoreRefusal);
    const digest = output?.match(/^[\da-f]{64}/)?.[0];
    if (digest) return digest;
  }

  const hash = createSha256();
  await runWithHandle(await fileSystem.openFile(path, 'read'), async (handle) => {
    for (let offset = 0; offset < byteCount;) {
      throwIfCancelled(signal);
      const reads = [];
      for (; offset < byteCount && reads.length < CHUNKS_PER_STEP; offset += CHUNK_SIZE) {
        const [start, length] = [offset, Math.min(CHUNK_SIZE, byteCount - offset)];
        const readChunk = () => readRange(handle, start, length);
        reads.push(isRemote ? requestWindow.runRequest(length, readChunk) : readChunk());
      }
      for (const data of await Promise.all(reads)) hash.addBytes(data);
      await yieldToEventLoop();
    }
  });
  return hash.getHexDigest();
}
