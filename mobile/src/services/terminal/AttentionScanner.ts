// An OSC string with its terminator, if that has arrived, or a BEL outside one.
const OSC_OR_BELL = /\x1b\]([^\x07\x18\x1b]*)(\x07|\x1b\\|\x1b?$)|\x07|\x1b$/g;
// ConEmu's `9;NUMBER` commands, such as a progress report, are no notifications.
const NOTIFICATION = /^(?:9;(?!\d+(?:;|$))|777;notify;)([^]*)/;
const MAX_PENDING_LENGTH = 1024;
const MAX_MESSAGE_LENGTH = 200;

function decodeMessage(command: string, binaryText: string): string {
  const bytes = Uint8Array.from(binaryText.slice(0, MAX_PENDING_LENGTH), (byte) =>
    byte.charCodeAt(0),
  );
  const text = new TextDecoder().decode(bytes).replace(/[\0-\x1f\x7f-\x9f]+/g, ' ');
  // OSC 777 has a title and a body.
  const message = command.startsWith('777') ? text.replace(/;(?=.)/, ': ').replace(/;$/, '') : text;
  return message.trim().slice(0, MAX_MESSAGE_LENGTH);
}

/** Finds BEL, OSC 9 and OSC 777 in a pane's output, whether or not a page shows it. */
export class AttentionScanner {
  private pendingText = '';

  /** Returns the chunk's last message, an empty text for a bell alone, or null for neither. */
  scanOutput(binaryText: string): string | null {
    const text = this.pendingText + binaryText;
    this.pendingText = '';
    if (!text.includes('\x07') && !text.includes('\x1b]') && !text.endsWith('\x1b')) return null;
    let message: string | null = null;
    for (const [sequence, command, terminator] of text.matchAll(OSC_OR_BELL)) {
      if (sequence === '\x07') message ??= '';
      else if (command === undefined) this.pendingText = sequence;
      else if (terminator === '' || terminator === '\x1b')
        this.pendingText = `\x1b]${command.slice(0, MAX_PENDING_LENGTH)}${terminator}`;
      else {
        const body = NOTIFICATION.exec(command)?.[1];
        if (body !== undefined) message = decodeMessage(command, body);
      }
    }
    return message;
  }
}
