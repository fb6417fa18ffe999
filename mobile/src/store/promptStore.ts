import { createStore } from 'zustand/vanilla';

import type {
  ConfirmationRequest,
  HostKeyRequest,
  InputRequest,
  InputResponse,
  Prompter,
} from '../types/prompt';

type PromptContent =
  | { kind: 'confirmation'; request: ConfirmationRequest; respond(isConfirmed: boolean): void }
  | { kind: 'hostKey'; request: HostKeyRequest; respond(isTrusted: boolean): void }
  | { kind: 'input'; request: InputRequest; respond(response: InputResponse | null): void };

export type PendingPrompt = PromptContent & { id: number };

/** The queue of dialogs that await an answer. `PromptHost` shows the first. */
export function createPromptStore() {
  const store = createStore<{ prompts: PendingPrompt[] }>(() => ({ prompts: [] }));
  let promptCount = 0;

  function enqueuePrompt<Response>(
    createContent: (respond: (response: Response) => void) => PromptContent,
    cancelledResponse: Response,
    signal: AbortSignal | undefined,
  ): Promise<Response> {
    if (signal?.aborted) return Promise.resolve(cancelledResponse);
    promptCount += 1;
    const id = promptCount;
    return new Promise((resolve) => {
      const respond = (response: Response) => {
        signal?.removeEventListener('abort', cancelPrompt);
        store.setState(({ prompts }) => ({
          prompts: prompts.filter((prompt) => prompt.id !== id),
        }));
        resolve(response);
      };
      const cancelPrompt = () => respond(cancelledResponse);
      signal?.addEventListener('abort', cancelPrompt);
      store.setState(({ prompts }) => ({
        prompts: [...prompts, { ...createContent(respond), id }],
      }));
    });
  }

  const prompter: Prompter = {
    requestConfirmation: (request, signal) =>
      enqueuePrompt<boolean>(
        (respond) => ({ kind: 'confirmation', request, respond }),
        false,
        signal,
      ),
    requestHostKeyTrust: (request, signal) =>
      enqueuePrompt<boolean>((respond) => ({ kind: 'hostKey', request, respond }), false, signal),
    requestInput: (request, signal) =>
      enqueuePrompt<InputResponse | null>(
        (respond) => ({ kind: 'input', request, respond }),
        null,
        signal,
      ),
  };
  return { store, ...prompter };
}
