import { useStore } from 'zustand';

import { useWindowWidth } from '../../hooks/useBreakpoint';
import { useSessionServices } from '../../hooks/useSession';
import { useWindowId } from '../../hooks/useWindowId';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { ServerTerminals } from '../../services/terminal/ServerTerminals';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { TerminalPage } from '../terminal/TerminalPage';
import { useAttachedPage } from '../terminal/useAttachedPage';
import { StateView } from '../ui/StateView';

/** A wider display gets larger text instead of more columns. */
const UNSCALED_WIDTH = 1100;

function PanePage({ pane }: { pane: TerminalPane }) {
  const { pageProps } = useAttachedPage(pane, true);
  const fontScale = Math.max(1, useWindowWidth() / UNSCALED_WIDTH);
  return (
    <TerminalPage {...pageProps} accessibilityLabel="External terminal" fontScale={fontScale} />
  );
}

function FocusedPane({ group }: { group: PaneGroup }) {
  const pane = useStore(group.store, () => group.getFocusedPane());
  if (pane) return <PanePage key={pane.id} pane={pane} />;
  return <StateView icon="terminal" title="No open terminals" message="Open one on your device." />;
}

function WindowPane({ server }: { server: ServerTerminals }) {
  const windowId = useWindowId();
  const group = useStore(server.store, ({ groups }) => groups[windowId]);
  if (group) return <FocusedPane group={group} />;
  return <StateView icon="terminal" title="No terminal yet" message="Continue on your device." />;
}

/** Shows the focused pane of the active window, at the display's size. */
export function DisplayTerminal({ profileId }: { profileId: string }) {
  const server = useSessionServices(profileId)?.terminals;
  return server ? <WindowPane server={server} /> : null;
}
