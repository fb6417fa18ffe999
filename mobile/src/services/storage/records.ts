/** Later than `previousUpdatedAt` even when the device clock is behind, so the edit wins a sync. */
export function getNextUpdatedAt(previousUpdatedAt = 0): number {
  return Math.max(Date.now(), previousUpdatedAt + 1);
}

/** Replaces the item that has `item.id`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((candidate) => (candidate.id === item.id ? item : candidate))
    : [...items, item];
}
