export interface ConfigLine {
  lineNumber: number;
  /** In lower case. */
  keyword: string;
  words: string[];
  /** The line as written, for messages. */
  text: string;
  hasUnclosedQuote: boolean;
}

export interface ConfigBlock {
  /** The Host or Match line; null for the lines before the first of them. */
  header: ConfigLine | null;
  lines: ConfigLine[];
}

const KEYWORD = /^([A-Za-z][A-Za-z\d]*)(?:\s*=\s*|\s+|$)/;
// A word is a run of escapes, quoted strings and plain characters. A lone quote is unclosed.
const WORD = /(?:\\['"\\ ]|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|[^\s"'])+|["']/g;
const QUOTED_PART = /\\(['"\\ ])|"((?:\\.|[^"\\])*)"|'((?:\\.|[^'\\])*)'/g;

function removeQuotes(word: string): string {
  return word.replace(
    QUOTED_PART,
    (_match, escaped?: string, doubleQuoted?: string, singleQuoted?: string) =>
      escaped ?? (doubleQuoted ?? singleQuoted ?? '').replace(/\\(['"\\])/g, '$1'),
  );
}

/** Splits as OpenSSH's argv_split does: a `#` at the start of a word begins a comment. */
function splitWords(text: string): Pick<ConfigLine, 'words' | 'hasUnclosedQuote'> {
  const words: string[] = [];
  for (const [word] of text.matchAll(WORD)) {
    if (word.startsWith('#')) break;
    if (word === '"' || word === "'") return { words, hasUnclosedQuote: true };
    words.push(removeQuotes(word));
  }
  return { words, hasUnclosedQuote: false };
}

/** Groups the lines of a file under their Host and Match lines. */
export function readConfigBlocks(fileText: string): {
  blocks: ConfigBlock[];
  unreadableLineNumbers: number[];
} {
  let block: ConfigBlock = { header: null, lines: [] };
  const blocks = [block];
  const unreadableLineNumbers: number[] = [];
  // trim() also removes a byte order mark and the no-break spaces of text copied from a web page.
  const lineTexts = fileText.split(/\r\n?|\n/).map((text) => text.trim());
  for (const [index, text] of lineTexts.entries()) {
    if (text === '' || text.startsWith('#')) continue;
    const [prefix, keyword] = KEYWORD.exec(text) ?? [];
    if (prefix === undefined || keyword === undefined) {
      unreadableLineNumbers.push(index + 1);
      continue;
    }
    const line = {
      lineNumber: index + 1,
      keyword: keyword.toLowerCase(),
      text,
      ...splitWords(text.slice(prefix.length)),
    };
    if (line.keyword === 'host' || line.keyword === 'match') {
      block = { header: line, lines: [] };
      blocks.push(block);
    } else {
      block.lines.push(line);
    }
  }
  return { blocks, unreadableLineNumbers };
}
