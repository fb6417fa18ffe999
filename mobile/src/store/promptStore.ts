import type {
  ChoiceRequest,
  ConfirmationRequest,
  HostKeyRequest,
  InputRequest,
  InputResponse,
  Prompter,
} from '../types/prompt';
import { createPromptQueue } from './createPromptQueue';

type PromptContent =
  | { kind: 'confirmation'; request: ConfirmationRequest; respond(isConfirmed: boolean): void }
  | { kind: 'choice'; request: ChoiceRequest; respond(choiceId: string | null): void }
  | { kind: 'hostKey'; request: HostKeyRequest; respond(isTrusted: boolean): void }
  | { kind: 'input'; request: InputRequest; respond(response: InputResponse | null): void };

export type PromptStore = ReturnType<typeof createPromptStore>;

/** The queue of dialogs that await an answer. `PromptHost` shows the first. */
export function createPromptStore() {
  const { store, enqueuePrompt } = createPromptQueue<PromptContent>();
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
  /** Resolves with the id of a choice, or null when the user cancels. */
  const requestChoice = (request: ChoiceRequest, signal?: AbortSignal) =>
    enqueuePrompt<string | null>((respond) => ({ kind: 'choice', request, respond }), null, signal);
  return { store, ...prompter, requestChoice };
}
