import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { savedPanesSchema, type SavedPanes } from '../services/terminal/savedPanes';

// Dragging a divider changes the layout in every frame.
const SAVE_DELAY_MS = 300;

export type SavedPaneStore = ReturnType<typeof createSavedPaneStore>;

/** The panes of each server that have a persistent shell. */
export function createSavedPaneStore({ records }: { records: RecordRegistry }) {
  const cache = records.defineProfileCache<SavedPanes>({
    key: 'panes',
    schema: savedPanesSchema,
    isRouteBound: true,
    getOldestTime: ({ savedAt }) => savedAt,
  });
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function savePanes(
    profileId: string,
    { groups, closedShells }: Omit<SavedPanes, 'savedAt'>,
  ): void {
    const previous = cache.getValue(profileId);
    const previousText = JSON.stringify([previous?.groups ?? [], previous?.closedShells ?? []]);
    if (JSON.stringify([groups, closedShells]) === previousText) return;
    cache.setValue(profileId, { groups, closedShells, savedAt: Date.now() });
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void cache.saveValues(), SAVE_DELAY_MS);
  }

  return { loadPanes: (profileId: string) => cache.getValue(profileId), savePanes };
}
