/** `row` puts the two halves side by side, and `column` stacks them. */
export type SplitDirection = 'row' | 'column';

interface Split {
  id: string;
  direction: SplitDirection;
  /** The share of `first`. */
  ratio: number;
  first: PaneLayout;
  second: PaneLayout;
}

/** A pane id, or a split of two layouts. */
export type PaneLayout = string | Split;

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** A split and the frame that it divides. */
export type Divider = Pick<Split, 'id' | 'direction' | 'ratio'> & { frame: Frame };

const MIN_RATIO = 0.2;

/** Rebuilds `layout` from its leaves upwards. */
function mapLayout(layout: PaneLayout, convert: (node: PaneLayout) => PaneLayout): PaneLayout {
  if (typeof layout === 'string') return convert(layout);
  return convert({
    ...layout,
    first: mapLayout(layout.first, convert),
    second: mapLayout(layout.second, convert),
  });
}

export function splitLayout(
  layout: PaneLayout,
  paneId: string,
  newPaneId: string,
  direction: SplitDirection,
): PaneLayout {
  const split = {
    id: `split-${newPaneId}`,
    direction,
    ratio: 0.5,
    first: paneId,
    second: newPaneId,
  };
  return mapLayout(layout, (node) => (node === paneId ? split : node));
}

export function replaceInLayout(layout: PaneLayout, paneId: string, newPaneId: string): PaneLayout {
  return mapLayout(layout, (node) => (node === paneId ? newPaneId : node));
}

/** The pane's sibling takes its space. Returns null for the last pane. */
export function removeFromLayout(layout: PaneLayout, paneId: string): PaneLayout | null {
  if (layout === paneId) return null;
  return mapLayout(layout, (node) => {
    if (typeof node === 'string') return node;
    if (node.first === paneId) return node.second;
    return node.second === paneId ? node.first : node;
  });
}

export function resizeSplit(layout: PaneLayout, splitId: string, ratio: number): PaneLayout {
  const clampedRatio = Math.min(1 - MIN_RATIO, Math.max(MIN_RATIO, ratio));
  return mapLayout(layout, (node) =>
    typeof node !== 'string' && node.id === splitId ? { ...node, ratio: clampedRatio } : node,
  );
}

/** The smallest frame in which every pane of `layout` has `minPaneSize`. */
export function getMinimumSize(layout: PaneLayout, minPaneSize: Size): Size {
  if (typeof layout === 'string') return minPaneSize;
  const first = getMinimumSize(layout.first, minPaneSize);
  const second = getMinimumSize(layout.second, minPaneSize);
  return layout.direction === 'row'
    ? { width: first.width + second.width, height: Math.max(first.height, second.height) }
    : { width: Math.max(first.width, second.width), height: first.height + second.height };
}

/**
 * Divides `frame` among the panes, and gives each at least `minPaneSize` if `frame` has room for
 * that. The map is in reading order.
 */
export function computeFrames(
  layout: PaneLayout,
  frame: Frame,
  minPaneSize: Size,
): { paneFrames: Map<string, Frame>; dividers: Divider[] } {
  if (typeof layout === 'string') return { paneFrames: new Map([[layout, frame]]), dividers: [] };
  const { id, direction } = layout;
  const [position, length] =
    direction === 'row' ? (['left', 'width'] as const) : (['top', 'height'] as const);
  const minLength = getMinimumSize(layout.first, minPaneSize)[length];
  const maxLength = frame[length] - getMinimumSize(layout.second, minPaneSize)[length];
  const firstLength = Math.max(minLength, Math.min(maxLength, frame[length] * layout.ratio));
  const first = computeFrames(layout.first, { ...frame, [length]: firstLength }, minPaneSize);
  const second = computeFrames(
    layout.second,
    { ...frame, [position]: frame[position] + firstLength, [length]: frame[length] - firstLength },
    minPaneSize,
  );
  const ratio = frame[length] > 0 ? firstLength / frame[length] : layout.ratio;
  return {
    paneFrames: new Map([...first.paneFrames, ...second.paneFrames]),
    dividers: [{ id, direction, ratio, frame }, ...first.dividers, ...second.dividers],
  };
}

export function listPaneIds(layout: PaneLayout): string[] {
  return typeof layout === 'string'
    ? [layout]
    : [...listPaneIds(layout.first), ...listPaneIds(layout.second)];
}
