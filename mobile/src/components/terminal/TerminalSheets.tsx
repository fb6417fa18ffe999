import { useStore } from 'zustand';

import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import type { TmuxController } from '../../services/terminal/TmuxController';
import { SnippetSheet } from '../snippets/SnippetSheet';
import { LinkMenu } from './LinkMenu';
import { PaneMenu } from './PaneMenu';
import { PersistentShellsSheet } from './PersistentShellsSheet';
import { TmuxSessionsSheet } from './TmuxSessionsSheet';

interface TerminalSheetsProps {
  profileId: string;
  group: PaneGroup;
  pane: TerminalPane | undefined;
  tmux: TmuxController;
}

/** Shows the sheet that the group has open. */
export function TerminalSheets({ profileId, group, pane, tmux }: TerminalSheetsProps) {
  const sheet = useStore(group.store, (state) => state.sheet);
  const dismissSheet = () => group.showSheet(null);
  if (sheet?.kind === 'persistentShells')
    return <PersistentShellsSheet profileId={profileId} group={group} onDismiss={dismissSheet} />;
  if (!pane) return null;
  switch (sheet?.kind) {
    case 'paneMenu':
      return <PaneMenu group={group} pane={pane} onDismiss={dismissSheet} />;
    case 'tmuxSessions':
      return <TmuxSessionsSheet group={group} tmux={tmux} onDismiss={dismissSheet} />;
    case 'link':
      return <LinkMenu profileId={profileId} url={sheet.url} onDismiss={dismissSheet} />;
    case 'snippets':
      return (
        <SnippetSheet
          profileId={profileId}
          onInsert={(command) => {
            pane.pasteText(command);
            pane.focusInput('show');
          }}
          onRun={(command) => pane.runCommand(command)}
          onDismiss={dismissSheet}
        />
      );
    default:
      return null;
  }
}
