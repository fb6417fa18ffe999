const ENCODINGS = ['utf8', 'latin1', 'hex', 'base64'] as const;

// Node keeps a byte order mark, and a file's name can start with one.
const utf8Decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** ssh2 calls Node's `<encoding>Slice` and `<encoding>Write`, which the Buffer polyfill lacks. */
export function defineBufferEncodingMethods(bufferPrototype: object): void {
  for (const encoding of ENCODINGS) {
    Object.assign(bufferPrototype, {
      [`${encoding}Slice`](this: Buffer, start?: number, end?: number): string {
        return this.toString(encoding, start, end);
      },
      [`${encoding}Write`](this: Buffer, text: string, offset = 0, length?: number): number {
        return this.write(text, offset, length ?? this.length - offset, encoding);
      },
    });
  }
  Object.assign(bufferPrototype, {
    // Hermes decodes natively, where the polyfill loops over the bytes in JavaScript.
    utf8Slice(this: Buffer, start = 0, end = this.length): string {
      return utf8Decoder.decode(
        new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end),
      );
    },
  });
}
