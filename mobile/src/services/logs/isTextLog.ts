import type { LogReader } from './logTypes';

const SAMPLE_BYTES = 4096;
const MAX_BINARY_FRACTION = 0.1;
/** Invalid UTF-8, and control characters that no progress bar prints. */
const BINARY_CHARACTERS = /[\uFFFD\x01-\x06\x0e-\x1a\x1c-\x1f]/g;

/** Judges by both ends. NUL bytes are ignored, because a crash or a rotation leaves them in a log. */
export async function isTextLog(reader: LogReader, size: number): Promise<boolean> {
  const samples = await Promise.all(
    [0, Math.max(0, size - SAMPLE_BYTES)].map((offset) => reader.readRange(offset, SAMPLE_BYTES)),
  );
  const texts = samples.map((data) => new TextDecoder().decode(data).replaceAll('\0', ''));
  return (
    texts.some((text) => text !== '') &&
    texts.every(
      (text) => (text.match(BINARY_CHARACTERS)?.length ?? 0) <= text.length * MAX_BINARY_FRACTION,
    )
  );
}
