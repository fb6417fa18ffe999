import { CodedError } from '../../types/errors';
import type { FileSystem } from '../../types/files';
import type { LogSource } from '../../types/logSource';
import { readRange, runWithReadHandle } from '../files/fileOperations';
import type { Probe } from '../telemetry/engine/probe';
import {
  createRangeProbe,
  createRecentOutputProbe,
  createSearchProbe,
  createSizeProbe,
} from './logProbes';
import type { LogReader } from './logTypes';
import { scanLog } from './scanLog';

// A server that cannot search, such as an SFTP-only account, has its file downloaded up to this size.
const MAX_REMOTE_SCAN_BYTES = 16 * 1024 ** 2;

interface ProbeSource {
  runProbe<Value>(probe: Probe<Value>): Promise<Value>;
}

/** Reads and searches through `fileSystem` alone. */
export function createFileLogReader(fileSystem: FileSystem, path: string): LogReader {
  const reader: LogReader = {
    async getSize() {
      const status = await fileSystem.getStatus(path);
      if (!status) throw new CodedError('notFound', `Log does not exist: path=${path}`);
      // Opening a FIFO would block the SFTP channel.
      if (status.kind !== 'file')
        throw new CodedError('notRegularFile', `Log is not a file: kind=${status.kind}`);
      return status.size;
    },
    readRange: (offset, length) =>
      runWithReadHandle(fileSystem, path, (handle) => readRange(handle, offset, length)),
    findMatches: async (query, endOffset) =>
      scanLog(reader, query, endOffset ?? (await reader.getSize())),
  };
  return reader;
}

/** Reads a log on a server, and searches it there. */
export function createServerLogReader(
  source: LogSource,
  remoteFiles: FileSystem,
  probes: ProbeSource,
): LogReader {
  const searchOnServer: LogReader['findMatches'] = (query, endOffset) =>
    probes.runProbe(createSearchProbe(source, query, endOffset));

  if (source.kind !== 'file') {
    return {
      getSize: () => probes.runProbe(createSizeProbe(source)),
      readRange: (offset, length) => probes.runProbe(createRangeProbe(source, offset, length)),
      readRecent: () => probes.runProbe(createRecentOutputProbe(source)),
      findMatches: searchOnServer,
    };
  }
  const fileReader = createFileLogReader(remoteFiles, source.path);
  return {
    ...fileReader,
    findMatches: (query, endOffset) =>
      searchOnServer(query, endOffset).catch(async (error: unknown) => {
        if ((await fileReader.getSize()) > MAX_REMOTE_SCAN_BYTES) throw error;
        return fileReader.findMatches(query, endOffset);
      }),
  };
}
