// Bounds the cost of every pattern that is applied to a line.
const MAX_LINE_LENGTH = 1000;

const CONTROL_PATTERN = /\x1b\[[\d;?]*[A-Za-z]|[\x00\x08]+/g;
// "(env) ml@host:~$ ", "[ml@host dir]$ ", "ml@host ~> ", "bash-5.2$ ", "$ " or "❯ ".
const PROMPT_PATTERN =
  /^(\(\S+\) )?(\[?[\w.-]+@[\w.-]+[^$#%>]{0,200}[$#%>]|(\w*sh-[\d.]+)?\$|\w*sh-[\d.]+#|[❯➜])( |$)/;
// "[rank0]: ", "[default1]:", "[1,0]<stderr>:", "(Worker pid=12) " or srun's "0: ".
const RANK_PREFIX_PATTERN =
  /^(?:\[(?:rank|default)\d+\]: ?|\[\d+,\d+\]<std\w+>: ?|\(\w+ pid=\d+\) |\d{1,3}: )/;
const RICH_BAR_PATTERN = /[━╸╺]{2}/;
const RICH_CONTINUATION_PATTERN = /^ {12,}\S/;

/** The last lines and redraws, without colours, rank prefixes and blank lines. */
export function splitOutputLines(output: string, maxLineCount = Infinity): string[] {
  const lines: string[] = [];
  let isInRichRow = false;
  for (const text of output
    .replace(CONTROL_PATTERN, '')
    .split(/[\r\n]+/)
    .slice(-maxLineCount)) {
    const line = text.slice(0, MAX_LINE_LENGTH).trimEnd().replace(RANK_PREFIX_PATTERN, '');
    if (line === '') continue;
    // Rich wraps each column of a bar by itself, so the metrics continue on indented lines.
    if (isInRichRow && RICH_CONTINUATION_PATTERN.test(line)) {
      lines.push(`${lines.pop()} ${line.trim()}`.slice(0, MAX_LINE_LENGTH));
    } else {
      lines.push(line);
      isInRichRow = RICH_BAR_PATTERN.test(line);
    }
  }
  return lines;
}

/**
 * The output of one command in a pane. That of a running job follows the last prompt. That of an
 * ended job follows the last prompt that names `endedScript`, or else is the last output.
 */
export function selectCommandOutput(paneText: string, endedScript: string | null): string {
  const commands = [{ prompt: '', lines: [] as string[] }];
  for (const line of splitOutputLines(paneText)) {
    if (PROMPT_PATTERN.test(line)) commands.push({ prompt: line, lines: [] });
    else commands.at(-1)?.lines.push(line);
  }
  if (endedScript === null) return commands.at(-1)?.lines.join('\n') ?? '';
  const candidates = commands.filter(({ lines }) => lines.length > 0);
  const command =
    candidates.filter(({ prompt }) => prompt.includes(endedScript)).at(-1) ??
    // The job's own prompt has scrolled out of the capture.
    candidates.find(({ prompt }) => prompt === '') ??
    candidates.at(-1);
  return command?.lines.join('\n') ?? '';
}
