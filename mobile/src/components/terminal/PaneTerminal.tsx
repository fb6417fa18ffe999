import * as Clipboard from 'expo-clipboard';
import { useEffect, useMemo, useState } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { PaneView, TerminalPane } from '../../services/terminal/TerminalPane';
import type { AppRuntime } from '../../store/appRuntime';
import { PinchZoom } from './PinchZoom';
import { TerminalPage, type PageHandle } from './TerminalPage';

interface PaneTerminalProps {
  pane: TerminalPane;
  label: string;
  isVisible: boolean;
  /** True for the one pane that receives keys. */
  acceptsKeys: boolean;
}

function createPaneView(
  page: PageHandle,
  pane: TerminalPane,
  notices: AppRuntime['notices'],
): PaneView {
  async function pasteClipboard() {
    const text = await Clipboard.getStringAsync();
    if (text === '') notices.showNotice({ text: 'The clipboard has no text.' });
    else pane.pasteText(text);
  }
  async function copyText(text: string, isFromServer: boolean) {
    await Clipboard.setStringAsync(text);
    const characters = text.length === 1 ? '1 character' : `${text.length} characters`;
    notices.showNotice({
      text: isFromServer ? `The server copied ${characters} to your clipboard.` : 'Copied',
      tone: isFromServer ? 'info' : 'success',
    });
  }
  return {
    ...page,
    pasteClipboard: () => void pasteClipboard().catch(notices.showError),
    copyText: (text, isFromServer) => void copyText(text, isFromServer).catch(notices.showError),
  };
}

/** Attaches a terminal page to `pane` while mounted. Output bypasses React. */
export function PaneTerminal({ pane, label, isVisible, acceptsKeys }: PaneTerminalProps) {
  const { notices, device, appLock } = useRuntime();
  const isForeground = useStore(device, (state) => state.isForeground);
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isShown = isVisible && isForeground && !isLocked;
  const hasKeys = acceptsKeys && isShown;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [page, setPage] = useState<PageHandle | null>(null);
  const view = useMemo(() => page && createPaneView(page, pane, notices), [page, pane, notices]);

  useEffect(() => {
    if (!view) return;
    pane.attachView(view);
    return () => pane.detachView(view);
  }, [pane, view]);

  useEffect(() => {
    if (view) pane.setVisible(isShown);
  }, [pane, view, isShown]);

  useEffect(
    () => view?.postMessage({ type: 'setKeyboardVisible', isVisible: isKeyboardVisible }),
    [view, isKeyboardVisible],
  );

  useEffect(() => {
    if (!view) return;
    if (!hasKeys) pane.blurInput();
    else pane.focusInput(KeyboardController.isVisible() ? 'show' : 'keepClosed');
  }, [pane, view, hasKeys]);

  return (
    <PinchZoom>
      <TerminalPage
        accessibilityLabel={label}
        onPageChange={setPage}
        onMessage={(message) => view && pane.handleMessage(view, message)}
      />
    </PinchZoom>
  );
}
