import * as Clipboard from 'expo-clipboard';
import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { PaneView, TerminalPane } from '../../services/terminal/TerminalPane';
import type { AppRuntime } from '../../store/appRuntime';
import type { PageMessage } from '../../types/terminalPage';
import type { PageHandle } from './TerminalPage';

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

/** Attaches the `TerminalPage` that gets `pageProps` to `pane`. Output bypasses React. */
export function useAttachedPage(pane: TerminalPane, isShown: boolean) {
  const { notices } = useRuntime();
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

  const onMessage = (message: PageMessage) => view && pane.handleMessage(view, message);
  return { page, pageProps: { onPageChange: setPage, onMessage } };
}
