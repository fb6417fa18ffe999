import { z } from 'zod';

import type { Frame, Size } from '../terminal/paneLayout';

/** Below this width the sessions column is a drawer, and one tool sits beside the terminal. */
export const MIN_WIDE_WIDTH = 1100;

const MIN_SESSIONS_WIDTH = 280;
const MAX_SESSIONS_WIDTH = 420;
/** Every tool is laid out for the narrowest phone. */
const MIN_COLUMN_WIDTH = 320;
const MIN_FILES_HEIGHT = 220;
/** The headers, a banner, the service chips and two rows of keys leave 8 rows of text. */
const MIN_TERMINAL_HEIGHT = 440;

export const workspaceLayoutSchema = z.object({
  isSessionsOpen: z.boolean(),
  /** The most recently shown tool is last. */
  openTools: z.array(z.enum(['Monitor', 'Files', 'Web', 'Ports'])),
  sessionsWidth: z.number(),
  sideWidth: z.number(),
  filesHeight: z.number(),
});

export type WorkspaceLayout = z.infer<typeof workspaceLayoutSchema>;
export type PanelTool = WorkspaceLayout['openTools'][number];
export type PanelSizeName = 'sessionsWidth' | 'sideWidth' | 'filesHeight';

export const DEFAULT_WORKSPACE_LAYOUT: WorkspaceLayout = {
  isSessionsOpen: true,
  openTools: ['Files', 'Monitor'],
  sessionsWidth: 320,
  sideWidth: 360,
  filesHeight: 320,
};

export interface WorkspaceFrames {
  sessions: Frame | null;
  terminal: Frame;
  /** Only the visible tools. */
  tools: Partial<Record<PanelTool, Frame>>;
  side: Frame | null;
  bottom: Frame | null;
}

function getSideTool({ openTools }: WorkspaceLayout, isWide: boolean): PanelTool | undefined {
  return openTools.filter((tool) => !isWide || tool !== 'Files').at(-1);
}

/** Monitor, Web and Ports share the side panel, so each replaces the others. */
export function showTool(layout: WorkspaceLayout, tool: PanelTool): WorkspaceLayout {
  const otherTools = layout.openTools.filter((name) => (name === 'Files') !== (tool === 'Files'));
  return { ...layout, openTools: [...otherTools, tool] };
}

export function isToolVisible(layout: WorkspaceLayout, tool: PanelTool, isWide: boolean): boolean {
  return isWide ? layout.openTools.includes(tool) : getSideTool(layout, false) === tool;
}

export function toggleTool(
  layout: WorkspaceLayout,
  tool: PanelTool,
  isWide: boolean,
): WorkspaceLayout {
  if (!isToolVisible(layout, tool, isWide)) return showTool(layout, tool);
  return { ...layout, openTools: isWide ? layout.openTools.filter((name) => name !== tool) : [] };
}

/** `minimum` wins when the range is empty. */
function clampSize(size: number, minimum: number, maximum: number): number {
  return Math.round(Math.max(minimum, Math.min(size, maximum)));
}

/** On a phone the terminal's column fills the screen, and `tool` covers it from `contentTop` down. */
export function computeTabFrames(
  tool: PanelTool | 'Terminal',
  { width, height }: Size,
  contentTop: number,
): WorkspaceFrames {
  const toolFrame = { left: 0, top: contentTop, width, height: height - contentTop };
  return {
    sessions: null,
    terminal: { left: 0, top: 0, width, height },
    tools: tool === 'Terminal' ? {} : { [tool]: toolFrame },
    side: null,
    bottom: null,
  };
}

/** Stored sizes are clamped here only, so a window that grows again gets them back. */
export function computeWorkspaceFrames(
  layout: WorkspaceLayout,
  { width, height }: Size,
  isWide: boolean,
): WorkspaceFrames {
  const sideTool = getSideTool(layout, isWide);
  const sessionsWidth =
    isWide && layout.isSessionsOpen
      ? clampSize(
          layout.sessionsWidth,
          MIN_SESSIONS_WIDTH,
          Math.min(MAX_SESSIONS_WIDTH, width - 2 * MIN_COLUMN_WIDTH),
        )
      : 0;
  const sideWidth = sideTool
    ? clampSize(layout.sideWidth, MIN_COLUMN_WIDTH, width - sessionsWidth - MIN_COLUMN_WIDTH)
    : 0;
  const filesHeight =
    isWide && layout.openTools.includes('Files')
      ? clampSize(layout.filesHeight, MIN_FILES_HEIGHT, height - MIN_TERMINAL_HEIGHT)
      : 0;

  const centre = { left: sessionsWidth, width: width - sessionsWidth - sideWidth };
  const side = sideTool ? { left: width - sideWidth, top: 0, width: sideWidth, height } : null;
  const bottom = filesHeight ? { ...centre, top: height - filesHeight, height: filesHeight } : null;
  return {
    sessions: sessionsWidth ? { left: 0, top: 0, width: sessionsWidth, height } : null,
    terminal: { ...centre, top: 0, height: height - filesHeight },
    tools: { ...(bottom && { Files: bottom }), ...(sideTool && { [sideTool]: side }) },
    side,
    bottom,
  };
}
