import { useEffect } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import type { TerminalPane } from '../../services/terminal/TerminalPane';
import type { PageHandle } from './TerminalPage';

/** Gives the keyboard to `page`, which takes the input of `pane`, while `hasKeys`. */
export function useKeyboardFocus(pane: TerminalPane, page: PageHandle | null, hasKeys: boolean) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(
    () => page?.postMessage({ type: 'setKeyboardVisible', isVisible: isKeyboardVisible }),
    [page, isKeyboardVisible],
  );

  useEffect(() => {
    if (!page) return;
    if (!hasKeys) pane.blurInput();
    else pane.focusInput(KeyboardController.isVisible() ? 'show' : 'keepClosed');
  }, [pane, page, hasKeys]);
}
