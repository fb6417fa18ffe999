export interface ConfigLine {
  /** For messages: "line 3", "line 3 of work.conf" or "the command". */
  location: string;
  /** In lower case. */
  keyword: string;
  /** Everything after the keyword, as written. */
  value: string;
  words: string[];
  /** The line as written, for messages. */
  text: string;
  hasUnclosedQuote: boolean;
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

/** Null when `text` does not start with a keyword. */
export function readConfigLine(text: string, location: string): ConfigLine | null {
  const [prefix, keyword] = KEYWORD.exec(text) ?? [];
  if (prefix === undefined || keyword === undefined) return null;
  // Text that is copied from a web page has no-break spaces, which a shell does not split on.
  const value = text.slice(prefix.length).replaceAll('\u00a0', ' ');
  return { location, keyword: keyword.toLowerCase(), value, text, ...splitWords(value) };
}
