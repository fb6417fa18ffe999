import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function createChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A square PNG of coloured waves, which differs for each `seed`. */
export function createSampleImage(seed: number, size = 96): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  // 8-bit RGB.
  header.set([8, 2], 8);
  // Each row starts with its filter type, 0.
  const rows = Array.from({ length: size }, (_, y) => {
    const row = Buffer.alloc(1 + 3 * size);
    for (let x = 0; x < size; x += 1) {
      const phase = (4 * y) / size + Math.sin(seed + ((2 + (seed % 5)) * x) / size);
      for (let channel = 0; channel < 3; channel += 1)
        row[1 + 3 * x + channel] = 135 + 95 * Math.sin(phase + 0.6 * seed + 1.1 * channel);
    }
    return row;
  });
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    createChunk('IDAT', deflateSync(Buffer.concat(rows), { level: 1 })),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}
