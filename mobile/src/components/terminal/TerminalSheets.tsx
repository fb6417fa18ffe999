import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import type { TmuxController } from '../../services/terminal/TmuxController';
import { CodedError } from '../../types/errors';
import { SnippetSheet } from '../snippets/SnippetSheet';
import { AttachMenu } from './AttachMenu';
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
  const { notices } = useRuntime();

  function getPane(): TerminalPane {
    if (!pane) throw new CodedError('noOpenPane', 'The group has no pane');
    return pane;
  }
  async function insertSnippet(command: string) {
    if (await getPane().commands.insertText(command)) getPane().focusInput('show');
  }
  async function runSnippet(command: string) {
    await getPane().commands.runCommand(command);
  }

  if (sheet?.kind === 'persistentShells')
    return <PersistentShellsSheet profileId={profileId} group={group} onDismiss={dismissSheet} />;
  if (sheet?.kind === 'snippets')
    return (
      <SnippetSheet
        profileId={profileId}
        onInsert={(command) => void insertSnippet(command).catch(notices.showError)}
        onRun={(command) => void runSnippet(command).catch(notices.showError)}
        onDismiss={dismissSheet}
      />
    );
  if (!pane) return null;
  switch (sheet?.kind) {
    case 'paneMenu':
      return <PaneMenu group={group} pane={pane} onDismiss={dismissSheet} />;
    case 'tmuxSessions':
      return <TmuxSessionsSheet group={group} tmux={tmux} onDismiss={dismissSheet} />;
    case 'link':
      return <LinkMenu profileId={profileId} url={sheet.url} onDismiss={dismissSheet} />;
    case 'attach':
      return <AttachMenu profileId={profileId} draft={group.draft} onDismiss={dismissSheet} />;
    default:
      return null;
  }
}
