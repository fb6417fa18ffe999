import { PbfWriter } from 'pbf';

const CRC32C_POLYNOMIAL = 0x82f63b78;
const CRC_MASK_DELTA = 0xa282ead8;

function encodeMaskedCrc(bytes: Uint8Array): Buffer {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC32C_POLYNOMIAL : 0);
  }
  const result = Buffer.alloc(4);
  result.writeUInt32LE((((~crc >>> 15) | (~crc << 17)) + CRC_MASK_DELTA) >>> 0);
  return result;
}

/** One record of a TensorBoard event file: a scalar, or an encoded image. */
export function encodeEventRecord(step: number, tag: string, value: number | Uint8Array): Buffer {
  const writer = new PbfWriter();
  const writeNested = (field: number, write: () => void) => writer.writeMessage(field, write, {});
  writer.writeDoubleField(1, Date.now() / 1000);
  writer.writeVarintField(2, step);
  writeNested(5, () =>
    writeNested(1, () => {
      writer.writeStringField(1, tag);
      if (typeof value === 'number') writer.writeFloatField(2, value);
      else writeNested(4, () => writer.writeBytesField(4, value));
    }),
  );
  const event = writer.finish();
  const length = Buffer.alloc(8);
  length.writeUInt32LE(event.length);
  return Buffer.concat([length, encodeMaskedCrc(length), event, encodeMaskedCrc(event)]);
}

export function formatEventFileName(pid: number): string {
  return `events.out.tfevents.${Math.floor(Date.now() / 1000)}.gpu-host.${pid}.0`;
}
