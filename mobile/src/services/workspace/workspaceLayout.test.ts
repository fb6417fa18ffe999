import {
  computeWorkspaceFrames,
  DEFAULT_WORKSPACE_LAYOUT,
  showTool,
  toggleTool,
} from './workspaceLayout';

const WIDE_SIZE = { width: 1300, height: 1000 };
const NARROW_SIZE = { width: 760, height: 1100 };
const listTools = (layout, isWide) =>
  Object.keys(computeWorkspaceFrames(layout, isWide ? WIDE_SIZE : NARROW_SIZE, isWide).tools);

it('tiles a wide window with sessions, terminal, files and monitor', () => {
  expect(computeWorkspaceFrames(DEFAULT_WORKSPACE_LAYOUT, WIDE_SIZE, true)).toMatchObject({
    sessions: { left: 0, width: 320 },
    terminal: { left: 320, top: 0, width: 620, height: 680 },
    tools: {
      Files: { left: 320, top: 680, width: 620, height: 320 },
      Monitor: { left: 940, width: 360 },
    },
  });
});

it('shows only the latest tool in a narrow window', () => {
  expect(listTools(showTool(DEFAULT_WORKSPACE_LAYOUT, 'Files'), false)).toEqual(['Files']);
});

it('replaces the side tool and keeps Files in a wide window', () => {
  expect(listTools(showTool(DEFAULT_WORKSPACE_LAYOUT, 'Web'), true)).toEqual(['Files', 'Web']);
});

it('reveals no other tool when the tool of a narrow window is hidden', () => {
  expect(listTools(toggleTool(DEFAULT_WORKSPACE_LAYOUT, 'Monitor', false), false)).toEqual([]);
});

it('keeps room for the terminal whatever sizes were dragged', () => {
  const layout = {
    ...DEFAULT_WORKSPACE_LAYOUT,
    sessionsWidth: 5000,
    sideWidth: 5000,
    filesHeight: 5000,
  };
  expect(computeWorkspaceFrames(layout, WIDE_SIZE, true).terminal).toMatchObject({
    width: 320,
    height: 440,
  });
});
