import { formatCount } from '../formatValues';
import { hasUnsupportedCriterion } from './matchCriteria';
import { isForwardLine, parseForwardLine } from './parseForwardLine';
import { isProxyLine, parseProxyLine } from './parseProxyLine';
import type { ConfigLine } from './readConfigLine';

const MAX_QUOTED_LENGTH = 120;

const IMPORTED_KEYWORDS = [
  'host',
  'match',
  'hostname',
  'port',
  'user',
  'identityfile',
  'certificatefile',
  'forwardagent',
  'remotecommand',
];
/** The app does the same by itself, or they concern only the ssh process on a computer. */
const HARMLESS_KEYWORDS = [
  'addkeystoagent',
  'controlmaster',
  'controlpath',
  'controlpersist',
  'hashknownhosts',
  'identitiesonly',
  'ignoreunknown',
  'loglevel',
  'requesttty',
  'serveralivecountmax',
  'serveraliveinterval',
  'tcpkeepalive',
  'usekeychain',
  'visualhostkey',
];

function getSkipReason(line: ConfigLine): string | null {
  const { keyword } = line;
  // A command's quotes are for the shell.
  if (line.hasUnclosedQuote && keyword !== 'remotecommand') return 'A quote is not closed.';
  if (keyword === 'include')
    return 'Add its files above, or their hosts and jump hosts are missing.';
  if (keyword === 'match' && hasUnsupportedCriterion(line.words))
    return 'This depends on your computer, so the lines under it are left out.';
  if (isProxyLine(line))
    return parseProxyLine(line) ? null : 'Only jump hosts and “ssh -W %h:%p host” can be imported.';
  if (isForwardLine(line)) {
    const result = parseForwardLine(line);
    if (!result)
      return 'Only forwards between two TCP ports, and SOCKS on this device, can be imported.';
    return result.isPublic ? 'The forward is imported, but listens on localhost only.' : null;
  }
  return [...IMPORTED_KEYWORDS, ...HARMLESS_KEYWORDS].includes(keyword)
    ? null
    : 'The app has no such setting.';
}

export function capitalizeLocation(location: string): string {
  return location.charAt(0).toUpperCase() + location.slice(1);
}

/** Each entry is a line and, after a line break, the reason. Lines of one keyword and reason share one. */
export function listSkippedLines(lines: ConfigLine[]): string[] {
  const entries = new Map<string, { line: ConfigLine; reason: string; count: number }>();
  for (const line of lines) {
    const reason = getSkipReason(line);
    if (reason === null) continue;
    const entry = entries.get(line.keyword + reason) ?? { line, reason, count: 0 };
    entries.set(line.keyword + reason, { ...entry, count: entry.count + 1 });
  }
  return [...entries.values()].map(({ line, reason, count }) => {
    const others = count > 1 ? ` The same goes for ${formatCount(count - 1, 'more line')}.` : '';
    return `${capitalizeLocation(line.location)}: ${line.text.slice(0, MAX_QUOTED_LENGTH)}\n${reason}${others}`;
  });
}
