import { concatBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

/** Reads the data types of RFC 4251 section 5. Each method throws a `RangeError` past the end. */
export class WireReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(byteCount: number): Uint8Array {
    if (byteCount > this.remainingByteCount) {
      throw new RangeError(`Field is truncated: offset=${this.offset} byteCount=${byteCount}`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  /** Rounds a value above 2^53. */
  readUnsigned(byteCount: 1 | 4 | 8): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  readString(): Uint8Array {
    return this.readBytes(this.readUnsigned(4));
  }

  readText(): string {
    return new TextDecoder().decode(this.readString());
  }
}

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function encodeString(value: Uint8Array | string): Uint8Array {
  const bytes = typeof value === 'string' ? new TextEncoder().encode(value) : value;
  return concatBytes(encodeUint32(bytes.length), bytes);
}

/** `publicKey` is a line as in authorized_keys. */
export function decodeKeyBlob(publicKey: string): Uint8Array {
  return base64.decode(publicKey.split(' ')[1] ?? '');
}
