import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useRuntime } from '../../hooks/useRuntime';
import { FORWARD_KIND_LABELS } from '../../services/forwards/describeForward';
import {
  createForwardFormInput,
  createForwardFormSchema,
  type ForwardFormInput,
  type ForwardFormOutput,
} from '../../services/forwards/forwardForm';
import type { ForwardKind, PortForward } from '../../types/portForward';
import { FormSheet } from '../ui/FormSheet';
import { AppText } from '../ui/AppText';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

const KIND_DESCRIPTIONS: Record<ForwardKind, string> = {
  local: 'Apps on this device reach one address through the server. Like ssh -L.',
  remote: 'Programs on the server reach one address through this device. Like ssh -R.',
  socks: 'Apps on this device reach any address through the server. Like ssh -D.',
};
const KIND_OPTIONS = (['local', 'remote', 'socks'] as const).map((value) => ({
  value,
  label: FORWARD_KIND_LABELS[value],
}));

interface ForwardSheetProps {
  profileId: string;
  /** Undefined to add a forward. */
  forward: PortForward | undefined;
  otherForwards: PortForward[];
  onDismiss(): void;
}

export function ForwardSheet({ profileId, forward, otherForwards, onDismiss }: ForwardSheetProps) {
  const { forwards } = useRuntime();
  const form = useForm<ForwardFormInput, unknown, ForwardFormOutput>({
    resolver: zodResolver(createForwardFormSchema(otherForwards)),
    defaultValues: createForwardFormInput(forward),
  });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const isRemote = kind.value === 'remote';

  return (
    <FormSheet
      title={forward ? 'Edit forward' : 'New forward'}
      form={form}
      onSave={(fields) =>
        forwards.saveForward({ ...fields, id: forward?.id ?? createUuid(), profileId })
      }
      onDismiss={onDismiss}
    >
      <SegmentedControl
        label="Kind of forward"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <AppText variant="caption" tone="muted">
        {KIND_DESCRIPTIONS[kind.value]}
      </AppText>
      <FormTextField
        name="bindPort"
        label={isRemote ? 'Port on the server' : 'Port on this device'}
        placeholder={kind.value === 'socks' ? '1080' : '8000'}
        keyboardType="number-pad"
        isMonospace
      />
      {kind.value !== 'socks' && (
        <>
          <FormTextField
            name="targetHost"
            label="Target host"
            hint={isRemote ? 'As this device reaches it' : 'As the server reaches it'}
            isMonospace
          />
          <FormTextField
            name="targetPort"
            label="Target port"
            keyboardType="number-pad"
            isMonospace
          />
        </>
      )}
    </FormSheet>
  );
}
