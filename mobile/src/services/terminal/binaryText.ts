// Below the argument limit of every JavaScript engine.
const MAX_ARGUMENT_COUNT = 8192;

/** One character per byte, the form that `btoa` and regular expressions handle natively. */
export function convertToBinaryText(data: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < data.length; offset += MAX_ARGUMENT_COUNT)
    text += Reflect.apply(
      String.fromCharCode,
      null,
      data.subarray(offset, offset + MAX_ARGUMENT_COUNT),
    );
  return text;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
