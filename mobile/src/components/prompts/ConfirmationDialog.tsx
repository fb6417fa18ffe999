import { playHaptic } from '../../hooks/playHaptic';
import type { ConfirmationRequest } from '../../types/prompt';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { CodeBlock } from '../ui/CodeBlock';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  respond(isConfirmed: boolean): void;
}

export function ConfirmationDialog({ request, respond }: ConfirmationDialogProps) {
  function confirmRequest() {
    if (request.isDestructive) playHaptic('destructive');
    respond(true);
  }

  return (
    <AppDialog
      title={request.title}
      onDismiss={() => respond(false)}
      actions={[
        {
          label: request.cancelLabel ?? 'Cancel',
          variant: 'secondary',
          onPress: () => respond(false),
        },
        {
          label: request.confirmLabel,
          variant: request.isDestructive ? 'destructive' : 'primary',
          onPress: confirmRequest,
        },
      ]}
    >
      <AppText tone="muted">{request.message}</AppText>
      {request.detail !== undefined && <CodeBlock text={request.detail} />}
    </AppDialog>
  );
}
