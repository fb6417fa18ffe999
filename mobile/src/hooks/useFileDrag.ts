import { useRef, useState, type RefObject } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { PanelEntry } from '../services/files/FilePanel';
import { joinPath } from '../services/files/paths';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { FileSide } from '../types/files';
import { playHaptic } from './playHaptic';
import type { FileActions } from './useFileActions';

const LONG_PRESS_MS = 300;
const SIDES = ['remote', 'local'] as const;

/** Lets the drag gesture find the row under a point without a gesture on each row. */
export interface PanelHitTester {
  /** Records the panel's position in the window. Call before `findEntry`. */
  measureFrame(): void;
  /** Undefined outside the panel; `{ entry: undefined }` inside it but on no row. */
  findEntry(windowX: number, windowY: number): { entry: PanelEntry | undefined } | undefined;
}

/** `directoryName` is null for the panel's own directory. */
export interface DropTarget {
  side: FileSide;
  directoryName: string | null;
}

export interface FileDrag {
  side: FileSide;
  entries: PanelEntry[];
  target: DropTarget | null;
}

/** Long-press and drag: to the other panel copies, onto a directory of the same panel moves. */
export function useFileDrag(
  { panels }: FileWorkspace,
  actions: FileActions,
  hitTesters: Record<FileSide, RefObject<PanelHitTester | null>>,
) {
  const [drag, setDrag] = useState<FileDrag | null>(null);
  // Gesture callbacks can run several times before React renders.
  const latestDrag = useRef<FileDrag | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });

  function updateDrag(nextDrag: FileDrag | null): void {
    latestDrag.current = nextDrag;
    setDrag(nextDrag);
  }

  function findHit(windowX: number, windowY: number) {
    for (const side of SIDES) {
      const hit = hitTesters[side].current?.findEntry(windowX, windowY);
      if (hit) return { side, entry: hit.entry };
    }
    return undefined;
  }

  function findDropTarget(
    { side, entries }: FileDrag,
    windowX: number,
    windowY: number,
  ): DropTarget | null {
    const hit = findHit(windowX, windowY);
    if (!hit) return null;
    if (hit.entry?.kind === 'directory' && !entries.includes(hit.entry))
      return { side: hit.side, directoryName: hit.entry.name };
    return hit.side === side ? null : { side: hit.side, directoryName: null };
  }

  function dropEntries({ side, entries, target }: FileDrag): void {
    if (!target) return;
    const panelPath = panels[target.side].getDirectory();
    const destination =
      target.directoryName === null ? panelPath : joinPath(panelPath, target.directoryName);
    if (target.side === side) void actions.moveEntries(side, entries, destination);
    else actions.transferEntries(side, entries, destination);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onBegin: () => SIDES.forEach((side) => hitTesters[side].current?.measureFrame()),
    onActivate({ x, y, absoluteX, absoluteY }) {
      const hit = findHit(absoluteX, absoluteY);
      if (!hit?.entry) return;
      const selection = panels[hit.side].getSelectedEntries();
      playHaptic('key');
      pointer.set({ x, y });
      updateDrag({
        side: hit.side,
        entries: selection.includes(hit.entry) ? selection : [hit.entry],
        target: null,
      });
    },
    onUpdate({ x, y, absoluteX, absoluteY }) {
      const { current } = latestDrag;
      if (!current) return;
      pointer.set({ x, y });
      const target = findDropTarget(current, absoluteX, absoluteY);
      if (
        target?.side !== current.target?.side ||
        target?.directoryName !== current.target?.directoryName
      )
        updateDrag({ ...current, target });
    },
    onDeactivate({ canceled }) {
      if (latestDrag.current && !canceled) dropEntries(latestDrag.current);
      updateDrag(null);
    },
  });

  return { gesture, drag, pointer };
}
