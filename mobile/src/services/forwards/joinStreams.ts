import type { ByteStream } from '../../types/stream';
import type { StreamReader } from './StreamReader';

async function copyStream(source: StreamReader, destination: ByteStream): Promise<void> {
  let chunks = await source.readChunks();
  while (chunks.length > 0) {
    await Promise.all(chunks.map((chunk) => destination.write(chunk)));
    chunks = await source.readChunks();
  }
  destination.end();
  await source.closed;
  destination.close();
}

/** Copies both directions with backpressure and half-close. Resolves when both have closed. */
export async function joinStreams(first: StreamReader, second: StreamReader): Promise<void> {
  await Promise.all([copyStream(first, second.stream), copyStream(second, first.stream)]);
}
