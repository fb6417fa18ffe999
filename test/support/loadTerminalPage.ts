import type { Page } from '@playwright/test';

import { TERMINAL_PAGE_HTML } from '../../mobile/src/generated/terminalPage';
import type { PaneView, TerminalPane } from '../../mobile/src/services/terminal/TerminalPane';
import { getTerminalColors } from '../../mobile/src/theme/terminalColors';
import { THEMES } from '../../mobile/src/theme/themes';
import type {
  HostMessage,
  PageMessage,
  TerminalOptions,
} from '../../mobile/src/types/terminalPage';

export const PAGE_OPTIONS: TerminalOptions = {
  colors: getTerminalColors(THEMES.slate),
  typeface: 'jetBrainsMono',
  fontSize: 12,
  optionAsMeta: true,
  isScreenReaderEnabled: false,
};

const MESSAGE_BRIDGE =
  '<script>window.ReactNativeWebView={postMessage:(text)=>postToNode(text)}</script>';

/** Loads and configures the real page. The result delivers a message as Android's WebView does. */
export async function loadTerminalPage(
  page: Page,
  onMessage: (message: PageMessage) => void,
): Promise<(message: HostMessage) => void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'postToNode' });
  session.on('Runtime.bindingCalled', ({ payload }) => onMessage(JSON.parse(payload)));
  await page.setContent(TERMINAL_PAGE_HTML.replace('<head>', `<head>${MESSAGE_BRIDGE}`));

  function postMessage(message: HostMessage): void {
    const eventInit = JSON.stringify({ data: JSON.stringify(message) });
    const expression = `document.dispatchEvent(new MessageEvent('message', ${eventInit}))`;
    // Rejects once the page has closed.
    session.send('Runtime.evaluate', { expression }).catch(() => {});
  }
  postMessage({ type: 'configure', options: PAGE_OPTIONS });
  return postMessage;
}

/** Shows `pane` in `page` with the keyboard focus, as the Terminal screen does. */
export async function showPane(page: Page, pane: TerminalPane): Promise<PaneView> {
  const view: PaneView = {
    postMessage: () => {},
    requestFocus: () => {},
    pasteClipboard: () => {},
    copyText: () => {},
  };
  view.postMessage = await loadTerminalPage(page, (message) => pane.handleMessage(view, message));
  pane.attachView(view);
  pane.setVisible(true);
  pane.focusInput('show');
  await page.locator('textarea:focus').waitFor({ state: 'attached' });
  return view;
}
