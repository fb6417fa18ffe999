import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { TerminalPage } from './TerminalPage';
import { useAttachedPage } from './useAttachedPage';
import { useKeyboardFocus } from './useKeyboardFocus';

interface PaneTerminalProps {
  pane: TerminalPane;
  label: string;
  isShown: boolean;
  /** True for the one pane that receives keys. */
  hasKeys: boolean;
}

export function PaneTerminal({ pane, label, isShown, hasKeys }: PaneTerminalProps) {
  const { page, pageProps } = useAttachedPage(pane, isShown);
  useKeyboardFocus(pane, page, hasKeys);
  return <TerminalPage {...pageProps} accessibilityLabel={label} />;
}
