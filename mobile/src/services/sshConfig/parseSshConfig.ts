import { CodedError } from '../../types/errors';
import { HostResolver, type ConfigHost } from './HostResolver';
import { capitalizeLocation, listSkippedLines } from './listSkippedLines';
import { isAlias } from './matchPattern';
import { readConfigBlocks, type IncludedFile } from './readConfigBlocks';

export const MAX_CONFIG_BYTES = 1024 ** 2;

export interface SshConfig {
  /** One entry for each alias, in the order of the file. Check `failure` before using one. */
  hosts: ConfigHost[];
  /** Each line that was not imported, in the user's words. */
  warnings: string[];
  /** What the Include lines name. */
  includePatterns: string[];
}

/** Reads the hosts of an ssh_config file. It runs no command and opens no other file. */
export function parseSshConfig(text: string, includedFiles: IncludedFile[] = []): SshConfig {
  const allText = [text, ...includedFiles.map((file) => file.text)].join('');
  if (allText.length > MAX_CONFIG_BYTES) {
    throw new CodedError('configTooLarge', `ssh_config is over 1 MiB: length=${allText.length}`);
  }
  if (allText.includes('\0')) throw new CodedError('notPlainText', 'ssh_config is not UTF-8 text');

  const { blocks, lines, includePatterns, unreadableLocations } = readConfigBlocks(
    text,
    includedFiles,
  );
  const aliases = lines.flatMap(({ keyword, words }) =>
    keyword === 'host' ? words.filter(isAlias) : [],
  );
  const resolver = new HostResolver(blocks);
  return {
    hosts: [...new Set(aliases)].map((alias) => resolver.resolveHost({ alias })),
    warnings: [
      ...listSkippedLines(lines),
      ...unreadableLocations.map((location) => `${capitalizeLocation(location)} is not a setting.`),
    ],
    includePatterns: [...includePatterns],
  };
}
