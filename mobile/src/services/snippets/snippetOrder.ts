import type { Snippet } from '../../types/snippet';

/** Compared element by element. There is always room for another between two different keys. */
type SortKey = number[];

/** Keeps apart the snippets that two devices add at one index, or move to it. */
function getIdNumber(id: string): number {
  return parseInt(id.slice(0, 8), 16);
}

function getSortKey({ id, order, orderSuffix }: Snippet): SortKey {
  return [order, ...(orderSuffix ?? [getIdNumber(id)])];
}

function compareKeys(first: SortKey, second: SortKey): number {
  const index = first.findIndex((value, index) => value !== second[index]);
  if (index < 0) return first.length - second.length;
  return (first[index] ?? 0) - (second[index] ?? -Infinity);
}

/** Synced devices show one order. */
export function sortSnippets(snippets: Snippet[]): Snippet[] {
  return [...snippets].sort((first, second) => compareKeys(getSortKey(first), getSortKey(second)));
}

/** The shortest order that puts the snippet with `id` between two others, which need not change. */
export function createOrderBetween(
  id: string,
  previous: Snippet | undefined,
  next: Snippet | undefined,
): Pick<Snippet, 'order' | 'orderSuffix'> {
  const lowerKey = previous ? getSortKey(previous) : [];
  const upperKey = next ? getSortKey(next) : [Infinity];
  const incrementedKeys = lowerKey.map((value, index) => [
    ...lowerKey.slice(0, index),
    value + 1,
    getIdNumber(id),
  ]);
  const extendedKey = [
    ...lowerKey,
    next ? (upperKey[lowerKey.length] ?? 1) - 1 : 0,
    getIdNumber(id),
  ];
  const [order = 0, ...orderSuffix] =
    incrementedKeys.find((key) => compareKeys(key, upperKey) < 0) ?? extendedKey;
  return { order, orderSuffix };
}
