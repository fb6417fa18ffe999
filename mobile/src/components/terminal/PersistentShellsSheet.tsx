import { useEffect, useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices, useSessionState } from '../../hooks/useSession';
import { describeError } from '../../services/describeError';
import { formatAge } from '../../services/formatValues';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import {
  listPersistentShells,
  terminatePersistentShells,
  type ListedShell,
} from '../../services/terminal/persistent/shellDirectory';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SectionNote } from '../ui/ListSection';
import { SheetList } from '../ui/SheetList';
import { Column, Row } from '../ui/Stack';
import { LoadingView } from '../ui/StateView';

interface PersistentShellsSheetProps {
  profileId: string;
  group: PaneGroup;
  onDismiss(): void;
}

function formatTitle({ programs }: ListedShell): string {
  return [...new Set(programs)].join(', ') || 'Idle shell';
}

/** The persistent shells that any device has on the server. */
export function PersistentShellsSheet({ profileId, group, onDismiss }: PersistentShellsSheetProps) {
  const { prompts, notices } = useRuntime();
  const terminals = useSessionServices(profileId)?.terminals;
  const connection = useSessionState(profileId, (state) => state.connection);
  const now = useNow(10_000);
  const [result, setResult] = useState<{ shells?: ListedShell[]; error?: unknown }>({});
  const [loadCount, setLoadCount] = useState(0);
  const reloadShells = () => setLoadCount((count) => count + 1);

  useEffect(() => {
    if (!connection) return;
    let isCurrent = true;
    listPersistentShells(connection).then(
      (shells) => isCurrent && setResult({ shells }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => void (isCurrent = false);
  }, [connection, loadCount]);

  const findOwnShell = ({ shellId }: ListedShell) =>
    terminals?.store
      .getState()
      .shells.find(
        ({ store }) =>
          store.getState().shellId === shellId && store.getState().status !== 'displaced',
      );

  function describeUse(shell: ListedShell): string {
    if (findOwnShell(shell)) return 'Open on this device';
    return shell.isAttached
      ? 'Open on another device'
      : `Last opened ${formatAge(shell.lastAttachedAt, now)}`;
  }

  function openShell({ shellId }: ListedShell) {
    onDismiss();
    void group.openLaunch({ kind: 'attach', shellId });
  }

  async function endShell(shell: ListedShell) {
    const isConfirmed = await prompts.requestConfirmation({
      title: 'End this shell?',
      message: 'Whatever runs in it will end.',
      detail: `${formatTitle(shell)}\n${shell.directory}`,
      confirmLabel: 'End',
      isDestructive: true,
    });
    if (!isConfirmed || !connection) return;
    const ownShell = findOwnShell(shell);
    if (ownShell) await terminals?.endShells([ownShell]);
    else await terminatePersistentShells(connection, [shell]);
    reloadShells();
  }

  function renderContent() {
    if (!connection)
      return <Callout icon="wifi-off" message="Reconnect to see the shells on this server." />;
    if (result.error)
      return (
        <Callout tone="warning" message={describeError(result.error).message}>
          <Button variant="secondary" label="Try again" onPress={reloadShells} />
        </Callout>
      );
    if (!result.shells) return <LoadingView label="Looking for shells" />;
    if (result.shells.length === 0)
      return (
        <Callout
          icon="terminal"
          title="No shells"
          message="Shells that any of your devices leaves running appear here."
        />
      );
    return (
      <SheetList
        items={result.shells}
        getKey={({ shellId }) => shellId}
        footer={<SectionNote>An idle shell ends by itself after 7 days without use.</SectionNote>}
        renderItem={(shell) => (
          <Row>
            <Column isFlexible>
              <ListRow
                icon={shell.programs.length > 0 ? 'activity' : 'terminal'}
                title={formatTitle(shell)}
                subtitle={`${shell.directory}\n${describeUse(shell)}`}
                accessory={null}
                onPress={() => openShell(shell)}
              />
            </Column>
            <IconButton
              icon="x-octagon"
              label={`End ${formatTitle(shell)}`}
              onPress={() => void endShell(shell).catch(notices.showError)}
            />
          </Row>
        )}
      />
    );
  }

  return (
    <BottomSheet title="Shells on this server" isScrollable={false} onDismiss={onDismiss}>
      {renderContent()}
    </BottomSheet>
  );
}
