import { parse as parseShellText } from 'shell-quote';

import { parseDestination } from '../profiles/parseDestination';
import { HostResolver, type ConfigHost } from './HostResolver';
import { listSkippedLines } from './listSkippedLines';
import { SSH_PROGRAM } from './parseProxyLine';
import { readConfigLine, type ConfigLine } from './readConfigLine';

export interface SshCommand {
  host: ConfigHost;
  /** As given, even if it is not a port. */
  portText: string | undefined;
  /** Each option that was not imported, in the user's words. */
  warnings: string[];
}

/** The options of ssh(1) that take a value. */
const VALUE_LETTERS = 'BbcDEeFIiJLlmOoPpQRSWw';
const OPTION_KEYWORDS: Partial<Record<string, string>> = {
  p: 'port',
  l: 'user',
  i: 'identityfile',
  J: 'proxyjump',
  L: 'localforward',
  R: 'remoteforward',
  D: 'dynamicforward',
  A: 'forwardagent',
};
/** These concern only the ssh process on a computer, or turn off what the app does not do anyway. */
const IGNORED_LETTERS = 'fkMNnqSTtvxyE';

/** The words up to the end of the first command, with variables and patterns as they were written. */
function splitCommandWords(text: string): string[] {
  const commandText = text
    .replace(/^\s*[$%>]\s+/, '')
    // A one-line field turns the line break after a backslash into a space.
    .replace(/\s\\\s+/g, ' ')
    // Web pages and chat apps replace quotes and hyphens.
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/\s[–—](?=\w)/g, ' -');
  const words: string[] = [];
  for (const entry of parseShellText(commandText, (name) => `$${name}`)) {
    if (typeof entry === 'string') words.push(entry);
    else if ('pattern' in entry) words.push(entry.pattern);
    else break;
  }
  return words;
}

function createLine(keyword: string, value: string, text: string): ConfigLine {
  return { keyword, value, words: [value], text, location: 'the command', hasUnclosedQuote: false };
}

function readOption(letter: string, value: string | undefined): ConfigLine[] {
  const text = `-${letter} ${value ?? ''}`.trim();
  if (IGNORED_LETTERS.includes(letter)) return [];
  if (letter === 'a') return [createLine('forwardagent', 'no', text)];
  const setting = letter === 'o' && readConfigLine(value?.trim() ?? '', 'the command');
  return [
    setting
      ? { ...setting, text }
      : createLine(OPTION_KEYWORDS[letter] ?? text, value ?? 'yes', text),
  ];
}

/** Consumes the options at the start of `words`, as getopt does. True if `--` ended them. */
function readOptions(words: string[], lines: ConfigLine[]): boolean {
  while (/^-./.test(words[0] ?? '')) {
    const [word = ''] = words.splice(0, 1);
    if (word === '--') return true;
    for (let index = 1; index < word.length; index += 1) {
      const letter = word.charAt(index);
      const hasValue = VALUE_LETTERS.includes(letter);
      const value = hasValue ? word.slice(index + 1) || (words.splice(0, 1)[0] ?? '') : undefined;
      // Unlike the other options, a later -A or -a overrides what came before.
      if (letter.toLowerCase() === 'a') lines.unshift(...readOption(letter, value));
      else lines.push(...readOption(letter, value));
      if (hasValue) break;
    }
  }
  return false;
}

/**
 * Reads an `ssh` command line as `ssh -G` does, without a config file. Null for any other text.
 * Each argument becomes a line of ssh_config, in order, so that the first value wins in both.
 */
export function parseSshCommand(text: string): SshCommand | null {
  const [program = '', ...words] = splitCommandWords(text);
  if (!SSH_PROGRAM.test(program) || words.length === 0) return null;
  const lines: ConfigLine[] = [];
  const areOptionsEnded = readOptions(words, lines);
  const [destinationText = ''] = words.splice(0, 1);
  const { host: alias, port, username } = parseDestination(destinationText);
  if (username !== undefined) lines.push(createLine('user', username, destinationText));
  if (port !== undefined) lines.push(createLine('port', port, destinationText));
  if (!areOptionsEnded) readOptions(words, lines);
  // Unlike RemoteCommand, a command on the command line has no tokens.
  if (words.length > 0)
    lines.push(createLine('remotecommand', words.join(' ').replaceAll('%', '%%'), words.join(' ')));

  return {
    host: new HostResolver([]).resolveHost({ alias, commandLines: lines }),
    portText: lines.find(({ keyword }) => keyword === 'port')?.words[0],
    warnings: listSkippedLines(lines),
  };
}
