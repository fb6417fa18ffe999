import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import type { PaneGroupState } from './PaneGroup';
import { removeFromLayout, type PaneLayout } from './paneLayout';

const idSchema = z.string().regex(/^[\da-f]+$/);

const layoutSchema: z.ZodType<PaneLayout> = z.lazy(() =>
  z.union([
    z.string(),
    z.object({
      id: z.string(),
      direction: z.enum(['row', 'column']),
      ratio: z.number(),
      first: layoutSchema,
      second: layoutSchema,
    }),
  ]),
);

const savedGroupSchema = z.object({
  layout: layoutSchema,
  focusedPaneId: z.string(),
  isMaximized: z.boolean(),
  panes: z.array(
    z.object({
      id: z.string(),
      shellId: idSchema,
      ownerId: idSchema,
      hostName: z.string(),
      title: z.string().optional(),
    }),
  ),
});

/** What reopens a server's persistent shells after a restart of the app. It holds no output. */
export const savedPanesSchema = z.object({
  savedAt: timestampSchema,
  /** One for each window. */
  groups: z.array(savedGroupSchema),
  /** Panes that were closed without the server confirming it. The next connection ends them. */
  closedShells: z.array(z.object({ shellId: idSchema, ownerId: idSchema })),
});

export type SavedGroup = z.infer<typeof savedGroupSchema>;
export type SavedPanes = z.infer<typeof savedPanesSchema>;

/** Leaves out the panes that have no persistent shell. Null when none has. */
export function createSavedGroup(state: PaneGroupState): SavedGroup | null {
  let { layout } = state;
  const panes: SavedGroup['panes'] = [];
  for (const { id, shell } of state.panes) {
    const { shellId, info } = shell.store.getState();
    const title = 'title' in shell.launch ? shell.launch.title : undefined;
    if (shellId)
      panes.push({ id, shellId, ownerId: shell.ownerId, hostName: info?.hostName ?? '', title });
    else layout &&= removeFromLayout(layout, id);
  }
  const focusedPane = panes.find(({ id }) => id === state.focusedPaneId) ?? panes[0];
  if (!layout || !focusedPane) return null;
  return {
    layout,
    panes,
    focusedPaneId: focusedPane.id,
    isMaximized: state.isMaximized && panes.length > 1,
  };
}
