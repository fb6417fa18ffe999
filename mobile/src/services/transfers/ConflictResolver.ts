import PQueue from 'p-queue';

import { throwIfCancelled } from './copyChunks';
import type { Conflict, ConflictAnswer, ConflictResolution } from './transferTypes';

/** Resolves with null when `signal` aborts. */
export type ConflictPrompter = (
  conflict: Conflict,
  signal: AbortSignal,
) => Promise<ConflictAnswer | null>;

/** A file cannot replace a directory, nor a directory a file. */
export function getConflictKind({
  incoming,
  existing,
}: Conflict): 'files' | 'directories' | 'mixed' {
  const directoryCount = [incoming, existing].filter(({ kind }) => kind === 'directory').length;
  return (['files', 'mixed', 'directories'] as const)[directoryCount] ?? 'mixed';
}

/** Asks about one conflict at a time. "Apply to all" covers later conflicts of the same kind. */
export class ConflictResolver {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly defaultResolutions = new Map<string, ConflictResolution>();

  constructor(
    private readonly requestAnswer: ConflictPrompter,
    private readonly signal: AbortSignal,
  ) {}

  resolveConflict(conflict: Conflict): Promise<ConflictResolution> {
    return this.queue.add(async () => {
      const kind = getConflictKind(conflict);
      const defaultResolution = this.defaultResolutions.get(kind);
      if (defaultResolution) return defaultResolution;

      throwIfCancelled(this.signal);
      const answer = await this.requestAnswer(conflict, this.signal);
      throwIfCancelled(this.signal);
      if (answer?.isAppliedToAll) this.defaultResolutions.set(kind, answer.resolution);
      return answer?.resolution ?? 'skip';
    });
  }
}
