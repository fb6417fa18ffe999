import { yieldToEventLoop } from '../yieldToEventLoop';
import { MAX_MATCH_COUNT, type LogMatches, type LogQuery, type LogReader } from './logTypes';
import { splitLogRows } from './splitLogRows';

const CHUNK_BYTES = 256 * 1024;
// Longer than any row, so that the next chunk holds the whole of a row that this one cuts.
const OVERLAP_BYTES = 4096;

/** Searches in the app, where no server can. A row with several matches counts once. */
export async function scanLog(
  reader: Pick<LogReader, 'readRange'>,
  { terms, isCaseSensitive }: LogQuery,
  endOffset: number,
): Promise<LogMatches> {
  const decoder = new TextDecoder();
  const normalizeText = (text: string) => (isCaseSensitive ? text : text.toLowerCase());
  function hasMatch(data: Uint8Array): boolean {
    const text = normalizeText(decoder.decode(data));
    return terms.some((term) => text.includes(normalizeText(term)));
  }

  const offsets = new Set<number>();
  for (let offset = 0; offset < endOffset; offset += CHUNK_BYTES) {
    const data = await reader.readRange(
      offset,
      Math.min(CHUNK_BYTES + OVERLAP_BYTES, endOffset - offset),
    );
    const isAtEnd = offset + data.length >= endOffset;
    for (const row of hasMatch(data) ? splitLogRows({ offset, data, isAtEnd }) : []) {
      if (hasMatch(row.data)) offsets.add(row.offset);
    }
    await yieldToEventLoop();
  }
  return { offsets: [...offsets].slice(-MAX_MATCH_COUNT), totalCount: offsets.size };
}
