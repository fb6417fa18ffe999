import { CodedError } from '../../types/errors';
import type { Prompter } from '../../types/prompt';
import type { PaneShell } from './PaneShell';
import { describePaste, removeControlCharacters } from './pastedText';
import { hasBracketedPaste } from './terminalModes';

// Ctrl-E and Ctrl-U clear a line in every shell. The space keeps readline from ringing its bell.
const CLEAR_LINE_KEYS = '\x05 \x15';

/** Sends whole texts to a shell. Unlike keys they are never held: a method throws instead. */
export class PaneCommands {
  constructor(
    private readonly shell: PaneShell,
    private readonly prompter: Prompter,
    private readonly onInput: () => void,
  ) {}

  /** Asks first when a line break could act as Enter. Resolves with whether it pasted. */
  async insertText(text: string): Promise<boolean> {
    this.assertOpen();
    const runsCommands = /[\r\n]/.test(text) && !this.isBracketed();
    if (runsCommands && !(await this.prompter.requestConfirmation(describePaste(text))))
      return false;
    this.pasteText(text);
    return true;
  }

  submitText(text: string): void {
    this.pasteText(text);
    this.shell.writeInput('\r');
  }

  /** Always clears the line, since history and completion put text there that no key shows. */
  async runCommand(command: string): Promise<void> {
    this.assertOpen();
    const { line } = this.shell.input;
    if (line.isContinued)
      throw new CodedError('commandUnfinished', 'The command line is continued');
    const isConfirmed =
      !line.hasText ||
      (await this.prompter.requestConfirmation({
        title: 'Replace what you typed?',
        message: 'The text on the command line is cleared before this runs.',
        detail: command,
        confirmLabel: 'Clear and run',
      }));
    if (!isConfirmed) return;
    this.assertOpen();
    this.shell.writeInput(CLEAR_LINE_KEYS);
    this.submitText(command);
  }

  private pasteText(text: string): void {
    this.assertOpen();
    this.shell.noteInput(text);
    this.onInput();
    this.shell.input.writePaste(removeControlCharacters(text), this.isBracketed());
  }

  private isBracketed(): boolean {
    return hasBracketedPaste(this.shell.output.tracker.modes);
  }

  private assertOpen(): void {
    const { isOpen, isShellReady } = this.shell.input.store.getState();
    if (!isShellReady) throw new CodedError('shellNotReady', 'The pane has no responsive channel');
    if (!isOpen) throw new CodedError('inputHeld', 'The pane has held or unconfirmed keys');
  }
}
