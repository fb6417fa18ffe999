import { createStore } from 'zustand/vanilla';

import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { TerminalPane } from './TerminalPane';

/** The text of a compose box. It exists only in memory, and outlives connections and views. */
export class ComposeDraft {
  readonly store = createStore(() => ({ text: '' }));

  setText(text: string): void {
    this.store.setState({ text });
  }

  appendPath(path: string): void {
    const { text } = this.store.getState();
    this.setText(`${text}${/\S$/.test(text) ? ' ' : ''}${quoteShellArgument(path)} `);
  }

  /** Pastes the draft and presses Enter. */
  async sendTo(pane: TerminalPane): Promise<void> {
    const { text } = this.store.getState();
    if (text === '') return;
    pane.commands.submitText(text);
    await this.removeUntilLost(pane, text);
  }

  async insertInto(pane: TerminalPane): Promise<void> {
    const { text } = this.store.getState();
    if (text !== '' && (await pane.commands.insertText(text)))
      await this.removeUntilLost(pane, text);
  }

  /** Text that may not have arrived returns to the draft. Only the user sends it again. */
  private async removeUntilLost(pane: TerminalPane, sentText: string): Promise<void> {
    this.setText(this.store.getState().text.replace(sentText, ''));
    if (await pane.shell.input.waitForDelivery()) return;
    // A command such as `exit` ends the shell before the confirmation comes.
    if (pane.shell.store.getState().status === 'exited') return;
    this.setText([sentText, this.store.getState().text].filter(Boolean).join('\n'));
  }
}
