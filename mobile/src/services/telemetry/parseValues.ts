import { z } from 'zod';

import { ToolError } from './engine/probe';

export const MEBIBYTE = 1024 ** 2;

// A batch this size takes under 20 ms without a JIT, also with a zod schema per item.
const BATCH_SIZE = 100;

/** Null for anything but a number, such as "[N/A]" or a blank. A trailing unit is ignored. */
export function parseNumber(value: unknown): number | null {
  const number = typeof value === 'string' ? parseFloat(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function scaleValue(value: number | null, factor: number): number | null {
  return value === null ? null : value * factor;
}

export function getPercent(part: number | null, total: number | null): number | null {
  return part === null || !total ? null : (100 * part) / total;
}

/** The growth of a counter. One that went down has restarted from zero. */
export function getIncrease(current: number | null, previous?: number | null): number | null {
  if (current === null || previous === null || previous === undefined) return null;
  return current >= previous ? current - previous : current;
}

export function getRate(
  current: number | null,
  previous: number | null | undefined,
  elapsedSeconds: number,
): number | null {
  return elapsedSeconds > 0 ? scaleValue(getIncrease(current, previous), 1 / elapsedSeconds) : null;
}

export function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

export function parseWithSchema<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ToolError('malformedOutput', z.prettifyError(result.error));
}

/** Parses the JSON document in `output`. Tools print advisory lines before and after it. */
export function parseJson<Value>(output: string, schema: z.ZodType<Value>): Value {
  const startIndex = output.search(/^(\{|\[\s*[{\]])/m);
  const endIndex = output.lastIndexOf(output[startIndex] === '[' ? ']' : '}');
  let document: unknown;
  try {
    document = JSON.parse(output.slice(startIndex, endIndex + 1));
  } catch {
    throw new ToolError('malformedOutput', output);
  }
  return parseWithSchema(document, schema);
}

/** Like `flatMap`, but yields to the event loop between batches. */
export async function flatMapInBatches<Item, Result>(
  items: Item[],
  convertItem: (item: Item) => Result | Result[],
  batchSize = BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) await new Promise<void>((resolve) => setTimeout(resolve, 0));
    results.push(...items.slice(index, index + batchSize).flatMap((item) => convertItem(item)));
  }
  return results;
}
