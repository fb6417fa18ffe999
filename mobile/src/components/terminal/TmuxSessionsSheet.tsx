import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import { validateSessionName, type TmuxController } from '../../services/terminal/TmuxController';
import type { TmuxSession } from '../../services/terminal/tmuxStatus';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { SheetList } from '../ui/SheetList';
import { Column } from '../ui/Stack';
import { LoadingView } from '../ui/StateView';
import { TextField } from '../ui/TextField';
import { useShowTmuxError } from './TmuxBar';

interface TmuxSessionsSheetProps {
  group: PaneGroup;
  tmux: TmuxController;
  onDismiss(): void;
}

function describeSession({ windowCount, clientCount }: TmuxSession): string {
  return `${windowCount} ${windowCount === 1 ? 'window' : 'windows'}${clientCount > 0 ? ' · attached' : ''}`;
}

export function TmuxSessionsSheet({ group, tmux, onDismiss }: TmuxSessionsSheetProps) {
  const showTmuxError = useShowTmuxError();
  const { status, error } = useStore(tmux.store);
  const [newName, setNewName] = useState('');
  const [nameError, setNameError] = useState<string>();
  useEffect(() => void tmux.refreshStatus(), [tmux]);

  function openSession(target: TmuxSession | string) {
    onDismiss();
    tmux.openSession(group, target).catch(showTmuxError);
  }
  function createSession() {
    const validationError = validateSessionName(newName.trim());
    if (validationError) setNameError(validationError);
    else openSession(newName.trim());
  }

  return (
    <BottomSheet title="tmux sessions" isScrollable={false} onDismiss={onDismiss}>
      {error ? (
        <Callout tone="warning" message={describeError(error, { feature: 'tmux' }).message}>
          <Button variant="secondary" label="Try again" onPress={() => void tmux.refreshStatus()} />
        </Callout>
      ) : !status ? (
        <LoadingView label="Looking for sessions" />
      ) : (
        <SheetList
          items={status.sessions}
          getKey={({ id }) => id}
          renderItem={(session) => (
            <ListRow
              icon="layers"
              title={session.name}
              subtitle={describeSession(session)}
              onPress={() => openSession(session)}
            />
          )}
          header={
            <Column gap="md">
              {status.sessions.length === 0 && (
                <Callout
                  icon="layers"
                  title="No sessions yet"
                  message="A job in a tmux session keeps running while your phone sleeps."
                />
              )}
              <TextField
                label="New session name"
                placeholder="train"
                isMonospace
                returnKeyType="go"
                value={newName}
                error={nameError}
                onChangeText={(text) => {
                  setNewName(text);
                  setNameError(undefined);
                }}
                onSubmitEditing={createSession}
              />
              <Button label="Create session" icon="plus" onPress={createSession} />
            </Column>
          }
        />
      )}
    </BottomSheet>
  );
}
