export interface ParsedHostInput {
  host: string;
  port?: string;
  username?: string;
}

// Options of ssh(1) that take a value.
const VALUE_OPTION = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpRSWw])(.*)$/;

/** Reads `user@host:port`, `[::1]:22`, `ssh://user@host:port` or an `ssh` command line. */
export function parseHostInput(text: string): ParsedHostInput {
  const words = text
    .trim()
    .replace(/^\$\s+/, '')
    .split(/\s+/);
  if (words.length === 1) return parseDestination(words[0] ?? '');
  return words[0] === 'ssh' ? parseSshArguments(words.slice(1)) : { host: text.trim() };
}

function parseSshArguments(words: string[]): ParsedHostInput {
  const options: Record<string, string | undefined> = {};
  let destination: string | undefined;
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [, letter, attachedValue] = VALUE_OPTION.exec(word) ?? [];
    if (letter) options[letter] ??= attachedValue || words.shift();
    else if (word.startsWith('-')) continue;
    else if (destination === undefined) destination = word;
    else break;
  }
  const parsed = parseDestination(destination ?? '');
  return {
    host: parsed.host,
    port: options.p ?? parsed.port,
    username: options.l ?? parsed.username,
  };
}

function parseDestination(text: string): ParsedHostInput {
  const destination = text.replace(/^ssh:\/\/(.*?)\/?$/, '$1');
  const separatorIndex = destination.lastIndexOf('@');
  const username = separatorIndex > 0 ? destination.slice(0, separatorIndex) : undefined;
  const address = destination.slice(separatorIndex + 1);
  const match = /^\[(.+)\](?::(\d+))?$/.exec(address) ?? /^([^:]+):(\d+)$/.exec(address);
  return { host: match?.[1] ?? address, port: match?.[2], username };
}
