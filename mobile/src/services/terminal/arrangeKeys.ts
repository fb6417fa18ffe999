/** Key labels, from the last to leave the bar to the first. */
// prettier-ignore
const KEY_PRIORITIES = [
  'More keys', 'Compose', 'Escape', 'Tab', 'Ctrl', 'Ctrl-C', 'Up arrow', 'Down arrow',
  'Left arrow', 'Right arrow', 'Alt', 'tmux', '|', '~', '/', 'Snippets', 'Search scrollback',
];

/** Fills at most `maxRowCount` rows with `keys` in their order. The rest go behind More keys. */
export function arrangeKeys<Key extends { label: string }>(
  keys: Key[],
  columnCount: number,
  maxRowCount: 1 | 2,
): { rows: Key[][]; overflowKeys: Key[] } {
  const shownLabels = KEY_PRIORITIES.slice(0, columnCount * maxRowCount);
  const shownKeys = keys.filter(({ label }) => shownLabels.includes(label));
  const rowLength = Math.floor(shownKeys.length / 2);
  return {
    rows:
      shownKeys.length <= columnCount
        ? [shownKeys]
        : [shownKeys.slice(0, rowLength), shownKeys.slice(rowLength)],
    overflowKeys: keys.filter((key) => !shownKeys.includes(key)),
  };
}
