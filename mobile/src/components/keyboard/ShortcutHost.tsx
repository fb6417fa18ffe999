import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useShortcutActions } from '../../hooks/useShortcutActions';
import { useWindowId } from '../../hooks/useWindowId';
import { useWindowState, useWindowStateStore } from '../../hooks/useWindowState';
import type { ShortcutId } from '../../services/keyboard/shortcutTable';
import { ServerSwitcherSheet } from './ServerSwitcherSheet';
import { ShortcutHelpSheet } from './ShortcutHelpSheet';

/** Runs this window's hardware shortcuts, and shows the sheets that they open. */
export function ShortcutHost() {
  const { keyboard } = useRuntime();
  const windowId = useWindowId();
  const windowStore = useWindowStateStore();
  const sheet = useWindowState((state) => state.sheet);
  const actions = useShortcutActions();
  const runShortcut = useEffectEvent((shortcutId: ShortcutId) => actions[shortcutId]());
  useEffect(() => keyboard.onShortcut(windowId, runShortcut), [keyboard, windowId]);

  if (!sheet) return null;
  const Sheet = sheet === 'serverSwitcher' ? ServerSwitcherSheet : ShortcutHelpSheet;
  return <Sheet onDismiss={() => windowStore.setState({ sheet: null })} />;
}
