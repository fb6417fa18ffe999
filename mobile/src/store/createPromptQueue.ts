import { createStore } from 'zustand/vanilla';

/** Prompts that await the user's answer, oldest first. */
export function createPromptQueue<Content>() {
  const store = createStore<{ prompts: (Content & { id: number })[] }>(() => ({ prompts: [] }));
  let promptCount = 0;

  /** Resolves with `cancelledResponse` when `signal` aborts. */
  function enqueuePrompt<Response>(
    createContent: (respond: (response: Response) => void) => Content,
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

  return { store, enqueuePrompt };
}
