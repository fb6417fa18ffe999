import type { Conflict, ConflictAnswer } from '../services/transfers/transferTypes';
import { createPromptQueue } from './createPromptQueue';

export type FileConflictStore = ReturnType<typeof createFileConflictStore>;

/** The name conflicts that await an answer. `ConflictHost` shows the first. */
export function createFileConflictStore() {
  const { store, enqueuePrompt } = createPromptQueue<{
    conflict: Conflict;
    respond(answer: ConflictAnswer): void;
  }>();

  /** Resolves with null when `signal` aborts. */
  function requestAnswer(conflict: Conflict, signal?: AbortSignal): Promise<ConflictAnswer | null> {
    return enqueuePrompt<ConflictAnswer | null>((respond) => ({ conflict, respond }), null, signal);
  }

  return { store, requestAnswer };
}
