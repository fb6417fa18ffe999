import { CodedError } from '../../types/errors';
import { HostResolver, isProxyLine, type ConfigHost } from './HostResolver';
import { hasUnsupportedCriterion } from './matchCriteria';
import { isAlias } from './matchPattern';
import { parseProxyLine } from './parseProxyLine';
import { readConfigBlocks, type ConfigLine } from './readConfigBlocks';

export const MAX_CONFIG_BYTES = 1_000_000;
const MAX_QUOTED_LENGTH = 120;

export interface SshConfig {
  /** One entry for each alias, in the order of the file. Check `failure` before using one. */
  hosts: ConfigHost[];
  /** Each line that was not imported, in the user's words. */
  warnings: string[];
}

function getSkipReason(line: ConfigLine): string | null {
  if (line.hasUnclosedQuote) return 'A quote is not closed.';
  if (line.keyword === 'include') {
    return 'Other files are not read, so their hosts and jump hosts are missing. Paste them in place of this line.';
  }
  if (line.keyword === 'match' && hasUnsupportedCriterion(line.words)) {
    return 'This depends on your computer, so the lines under it are left out.';
  }
  if (isProxyLine(line) && !parseProxyLine(line)) {
    return 'Only jump hosts and “ssh -W %h:%p host” can be imported.';
  }
  return null;
}

/** Reads the hosts of an ssh_config file. It runs no command and opens no other file. */
export function parseSshConfig(text: string): SshConfig {
  if (text.length > MAX_CONFIG_BYTES) {
    throw new CodedError('configTooLarge', `ssh_config is over 1 MB: length=${text.length}`);
  }
  if (text.includes('\0')) throw new CodedError('notPlainText', 'ssh_config is not UTF-8 text');

  const { blocks, unreadableLineNumbers } = readConfigBlocks(text);
  const lines = blocks.flatMap((block) =>
    block.header ? [block.header, ...block.lines] : block.lines,
  );
  const warnings = lines.flatMap((line) => {
    const reason = getSkipReason(line);
    return reason
      ? `Line ${line.lineNumber}: ${line.text.slice(0, MAX_QUOTED_LENGTH)}\n${reason}`
      : [];
  });
  for (const lineNumber of unreadableLineNumbers)
    warnings.push(`Line ${lineNumber} is not a setting.`);

  const aliases = lines.flatMap(({ keyword, words }) =>
    keyword === 'host' ? words.filter(isAlias) : [],
  );
  const resolver = new HostResolver(blocks);
  return { hosts: [...new Set(aliases)].map((alias) => resolver.resolveHost({ alias })), warnings };
}
