import { createStore } from 'zustand/vanilla';

export interface PendingRequest<Question, Answer> {
  id: number;
  question: Question;
  respond(answer: Answer | null): void;
}

/** Questions that await the user's answer, oldest first. */
export function createRequestQueue<Question, Answer>() {
  const store = createStore<{ requests: PendingRequest<Question, Answer>[] }>(() => ({
    requests: [],
  }));
  let requestCount = 0;

  /** Resolves with null when `signal` aborts. */
  function requestAnswer(question: Question, signal: AbortSignal): Promise<Answer | null> {
    requestCount += 1;
    const id = requestCount;
    return new Promise((resolve) => {
      const respond = (answer: Answer | null) => {
        signal.removeEventListener('abort', withdrawQuestion);
        store.setState(({ requests }) => ({
          requests: requests.filter((request) => request.id !== id),
        }));
        resolve(answer);
      };
      const withdrawQuestion = () => respond(null);
      signal.addEventListener('abort', withdrawQuestion);
      store.setState(({ requests }) => ({ requests: [...requests, { id, question, respond }] }));
    });
  }

  return { store, requestAnswer };
}
