import { useState } from 'react';

import type { HostKeyRequest } from '../../types/prompt';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { CodeBlock } from '../ui/CodeBlock';
import { ConfirmationDialog } from './ConfirmationDialog';

interface HostKeyDialogProps {
  request: HostKeyRequest;
  respond(isTrusted: boolean): void;
}

export function HostKeyDialog({ request, respond }: HostKeyDialogProps) {
  const { serverName, address, presentedKey, trustedKey } = request;
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelAction = {
    label: 'Cancel',
    variant: 'secondary',
    onPress: () => respond(false),
  } as const;

  if (!trustedKey) {
    return (
      <AppDialog
        title={`Trust ${serverName}?`}
        subtitle={address}
        icon="shield"
        onDismiss={cancelAction.onPress}
        actions={[cancelAction, { label: 'Trust', onPress: () => respond(true) }]}
      >
        <AppText tone="muted">
          This is your first connection. Check that the fingerprint is the one your server has
          before you sign in.
        </AppText>
        <CodeBlock label={presentedKey.keyType} text={presentedKey.fingerprint} />
      </AppDialog>
    );
  }

  if (isConfirming) {
    return (
      <ConfirmationDialog
        request={{
          title: `Replace the key of ${serverName}?`,
          message:
            'Do this only if you know why it changed. The app then signs in to whoever holds this key.',
          detail: presentedKey.fingerprint,
          confirmLabel: 'Replace key',
          cancelLabel: 'Back',
          isDestructive: true,
        }}
        respond={(isConfirmed) => (isConfirmed ? respond(true) : setIsConfirming(false))}
      />
    );
  }

  return (
    <AppDialog
      title={`The host key of ${serverName} changed`}
      subtitle={address}
      icon="shield-off"
      tone="error"
      onDismiss={cancelAction.onPress}
      actions={[
        cancelAction,
        { label: 'Replace', variant: 'destructive', onPress: () => setIsConfirming(true) },
      ]}
    >
      <Callout
        tone="error"
        message="The server was reinstalled, or someone is intercepting the connection. Nothing has been sent to it."
      />
      <CodeBlock label={`Stored · ${trustedKey.keyType}`} text={trustedKey.fingerprint} />
      <CodeBlock
        label={`New · ${presentedKey.keyType}`}
        labelTone="error"
        text={presentedKey.fingerprint}
      />
    </AppDialog>
  );
}
