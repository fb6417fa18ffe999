import { readConfigLine, type ConfigLine } from './readConfigLine';

// Text that is saved from a pager or from grep has these around its keywords and values.
const TERMINAL_SEQUENCE = /\x1b(?:\[[\d;:]*[mK]|\(B)/g;

export interface ConfigBlock {
  /** The block applies if all of these match: the headers around its Include, then its own. */
  headers: ConfigLine[];
  lines: ConfigLine[];
}

export interface IncludedFile {
  /** The `value` of the Include line that names the file. */
  pattern: string;
  name: string;
  text: string;
}

export interface ConfigBlocks {
  blocks: ConfigBlock[];
  /** Every line, in order, except the Include lines that have a file. */
  lines: ConfigLine[];
  includePatterns: Set<string>;
  unreadableLocations: string[];
}

/** Groups the lines of a file, and of the files that it includes, under their Host and Match lines. */
export function readConfigBlocks(text: string, includedFiles: IncludedFile[]): ConfigBlocks {
  const result: ConfigBlocks = {
    blocks: [],
    lines: [],
    includePatterns: new Set(),
    unreadableLocations: [],
  };

  function startBlock(headers: ConfigLine[]): ConfigBlock {
    const block = { headers, lines: [] };
    result.blocks.push(block);
    return block;
  }

  /** `availableFiles` leaves out the files that are being read, so that none includes itself. */
  function readFile(
    file: Omit<IncludedFile, 'pattern'>,
    outerHeaders: ConfigLine[],
    availableFiles: IncludedFile[],
  ): void {
    let block = startBlock(outerHeaders);
    // trim() also removes a byte order mark and the no-break spaces of text copied from a web page.
    const lineTexts = file.text
      .replace(TERMINAL_SEQUENCE, '')
      .split(/\r\n?|\n/)
      .map((lineText) => lineText.trim());
    for (const [index, lineText] of lineTexts.entries()) {
      if (lineText === '' || lineText.startsWith('#')) continue;
      const location = `line ${index + 1}${file.name && ` of ${file.name}`}`;
      const line = readConfigLine(lineText, location);
      if (!line) {
        result.unreadableLocations.push(location);
        continue;
      }
      if (line.keyword === 'include') result.includePatterns.add(line.value);
      const files =
        line.keyword === 'include'
          ? availableFiles.filter(({ pattern }) => pattern === line.value)
          : [];
      if (files.length > 0) {
        const otherFiles = availableFiles.filter((other) => !files.includes(other));
        // ssh reads the matches of a pattern in lexical order.
        files.sort((first, second) => (first.name < second.name ? -1 : 1));
        for (const includedFile of files) readFile(includedFile, block.headers, otherFiles);
        block = startBlock(block.headers);
        continue;
      }
      result.lines.push(line);
      if (line.keyword === 'host' || line.keyword === 'match')
        block = startBlock([...outerHeaders, line]);
      else block.lines.push(line);
    }
  }

  readFile({ name: '', text }, [], includedFiles);
  return result;
}
