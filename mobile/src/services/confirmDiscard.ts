import type { Prompter } from '../types/prompt';

/** Resolves to true when the user agrees to lose unsaved input. */
export function confirmDiscard(prompter: Prompter): Promise<boolean> {
  return prompter.requestConfirmation({
    title: 'Discard changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
