import type { ChoiceRequest } from '../../types/prompt';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { CodeBlock } from '../ui/CodeBlock';

interface ChoiceDialogProps {
  request: ChoiceRequest;
  respond(choiceId: string | null): void;
}

export function ChoiceDialog({ request, respond }: ChoiceDialogProps) {
  return (
    <AppDialog
      title={request.title}
      onDismiss={() => respond(null)}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: () => respond(null) },
        ...request.choices.map(({ id, label, isDestructive }) => ({
          label,
          variant: isDestructive ? ('destructive' as const) : ('primary' as const),
          onPress: () => respond(id),
        })),
      ]}
    >
      <AppText tone="muted">{request.message}</AppText>
      {request.detail !== undefined && <CodeBlock text={request.detail} />}
    </AppDialog>
  );
}
