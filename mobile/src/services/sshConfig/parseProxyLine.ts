import { parseDestination } from '../profiles/parseDestination';
import type { ConfigLine } from './readConfigLine';

/** A host as a command line names it. Its values override those in the file. */
export interface HostReference {
  alias: string;
  port?: string;
  username?: string;
  identityFile?: string;
  /** The options of a command line, which do not apply to its jump hosts. */
  commandLines?: ConfigLine[];
}

export const SSH_PROGRAM = /(?:^|[/\\])ssh(?:\.exe)?$/i;
// Flags that do not change the route, then optionally one of the options that a profile can hold.
const SSH_OPTION = /^-[46AaCNqTvXxY]*(?:([Wilp])(.*))?$/;

export function isProxyLine({ keyword }: ConfigLine): boolean {
  return keyword === 'proxyjump' || keyword === 'proxycommand';
}

function parseReference(destination: string): HostReference {
  const { host, port, username } = parseDestination(destination);
  return { alias: host, port, username };
}

/** Reads `ssh -W %h:%p bastion`. Returns null for any other command. */
function parseProxyCommand(commandWords: string[]): HostReference | null {
  const [program, ...words] = commandWords[0] === 'exec' ? commandWords.slice(1) : commandWords;
  if (!SSH_PROGRAM.test(program ?? '')) return null;
  const options: Record<string, string | undefined> = {};
  const operands: string[] = [];
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [option, letter, attachedValue] = SSH_OPTION.exec(word) ?? [];
    if (letter) options[letter] ??= attachedValue || words.shift();
    else if (option === undefined) operands.push(word);
  }
  const [destination, ...otherOperands] = operands;
  if (destination === undefined || destination.startsWith('-') || otherOperands.length > 0)
    return null;
  if (options.W !== '%h:%p' && options.W !== '[%h]:%p') return null;
  const { alias, port, username } = parseReference(destination);
  return {
    alias,
    port: options.p ?? port,
    username: options.l ?? username,
    identityFile: options.i,
  };
}

/**
 * The jump hosts of a ProxyJump or ProxyCommand line, nearest to the device first.
 * Null when the line cannot be expressed as jump hosts.
 */
export function parseProxyLine({ keyword, words }: ConfigLine): HostReference[] | null {
  const value = words.join(' ');
  if (value.toLowerCase() === 'none') return [];
  if (keyword === 'proxycommand') {
    const reference = parseProxyCommand(words);
    return reference && [reference];
  }
  const destinations = value.split(',').map((destination) => destination.trim());
  return destinations.every((text) => /^\S+$/.test(text)) ? destinations.map(parseReference) : null;
}
