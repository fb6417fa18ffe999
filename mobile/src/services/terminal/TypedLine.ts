const BRACKETED_PASTE = /\x1b\[200~([^]*?)\x1b\[201~/g;
const ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*[@-~]|O.|.)?/g;
// After these, a shell reads the next line as part of the same command.
const CONTINUATION = /(?:\\|(?:\||&&) *)$/;
const MAX_TAIL_LENGTH = 16;

/** Estimates from the sent keys what is on a shell's command line. It keeps only the last few. */
export class TypedLine {
  /** True when the command began on an earlier line, which Ctrl-U does not clear. */
  isContinued = false;
  private tail = '';

  get hasText(): boolean {
    return this.tail !== '';
  }

  addKeys(keys: string): void {
    // A line break inside a bracketed paste is no Enter.
    const text = keys
      .replace(BRACKETED_PASTE, (_paste, body: string) => body.replace(/\r/g, '\n'))
      .replace(ESCAPE_SEQUENCE, '');
    for (const part of text.split(/([\r\n\x03\x15\x7f])/)) {
      if (part === '\x03') this.resetLine();
      else if (part === '\n') this.isContinued = true;
      else if (part === '\x15') this.tail = '';
      else if (part === '\x7f') this.tail = this.tail.slice(0, -1);
      else if (part === '\r') {
        this.isContinued = CONTINUATION.test(this.tail);
        this.tail = '';
      } else this.tail = (this.tail + part.replace(/[\0-\x1f]/g, '')).slice(-MAX_TAIL_LENGTH);
    }
  }

  resetLine(): void {
    this.isContinued = false;
    this.tail = '';
  }
}
