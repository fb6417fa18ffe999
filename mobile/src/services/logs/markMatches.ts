import type { LogQuery } from './logTypes';
import type { LogSpan } from './parseLogText';

/** Splits `spans` at the matches of `query`. */
export function markMatches(
  spans: LogSpan[],
  query: LogQuery | null,
): (LogSpan & { isMatch?: boolean })[] {
  if (!query) return spans;
  const alternatives = query.terms.map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = new RegExp(`(${alternatives.join('|')})`, query.isCaseSensitive ? '' : 'i');
  return spans.flatMap((span) =>
    span.text
      .split(pattern)
      .map((text, index) => ({ ...span, text, isMatch: index % 2 === 1 }))
      .filter(({ text }) => text !== ''),
  );
}
