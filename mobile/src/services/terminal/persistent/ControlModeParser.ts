export interface ControlModeListener {
  onOutput(binaryText: string, ageMs: number): void;
  /** The lines that one command printed, or its error message. */
  onReply(lines: string[]): void;
  /** Any other line: a notification such as `%pause %0`, or text from before tmux started. */
  onLine(line: string): void;
}

const OUTPUT_PREFIX = /^%(?:output %\d+|extended-output %\d+ (\d+)[^:]*:) /;

/** tmux writes control characters and the backslash as octal escapes. */
export function unescapeOutput(text: string): string {
  // Splitting on the two common escapes is native, and many times faster than the callback.
  return text
    .split('\\015\\012')
    .join('\r\n')
    .split('\\033')
    .join('\x1b')
    .replace(/\\([0-7]{3})/g, (_escape, digits: string) =>
      String.fromCharCode(parseInt(digits, 8)),
    );
}

/** Splits the stream of a tmux control client into output, replies and notifications. */
export class ControlModeParser {
  private partialLine = '';
  /** `guard` repeats on the closing line, which tells that line from captured text. */
  private reply: { guard: string; lines: string[] } | null = null;

  constructor(private readonly listener: ControlModeListener) {}

  /** `binaryText` has one byte per character. */
  parseText(binaryText: string): void {
    const lines = binaryText.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) this.parseLine(line);
  }

  private parseLine(line: string): void {
    const { reply, listener } = this;
    if (reply) {
      if (line !== `%end ${reply.guard}` && line !== `%error ${reply.guard}`)
        return void reply.lines.push(line);
      this.reply = null;
      return listener.onReply(reply.lines);
    }
    const prefix = OUTPUT_PREFIX.exec(line);
    if (prefix)
      listener.onOutput(unescapeOutput(line.slice(prefix[0].length)), Number(prefix[1] ?? 0));
    else if (line.startsWith('%begin '))
      this.reply = { guard: line.slice('%begin '.length), lines: [] };
    else listener.onLine(line);
  }
}
