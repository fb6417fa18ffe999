import type { ChoiceRequest } from '../../types/prompt';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';

interface ChoiceDialogProps {
  request: ChoiceRequest;
  respond(choiceId: string | null): void;
}

export function ChoiceDialog({ request, respond }: ChoiceDialogProps) {
  const primaryChoice = request.choices.filter(({ isDestructive }) => !isDestructive).at(-1);
  return (
    <AppDialog
      title={request.title}
      onDismiss={() => respond(null)}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: () => respond(null) },
        ...request.choices.map(({ id, label, isDestructive }): ButtonProps => ({
          label,
          variant: isDestructive
            ? 'destructive'
            : id === primaryChoice?.id
              ? 'primary'
              : 'secondary',
          onPress: () => respond(id),
        })),
      ]}
    >
      <AppText tone="muted">{request.message}</AppText>
      {request.detail !== undefined && <CodeBlock text={request.detail} />}
    </AppDialog>
  );
}
