import { useController } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import { portInputSchema, type ProfileFormInput } from '../../services/profiles/profileForm';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

export function PinnedServiceFields() {
  const { prompts } = useRuntime();
  const { field } = useController<ProfileFormInput, 'pinnedServicePorts'>({
    name: 'pinnedServicePorts',
  });

  async function addPort(initialValue = '', error?: string): Promise<void> {
    const response = await prompts.requestInput({
      title: 'Pin a service',
      error,
      fields: [{ label: 'Port on the server', isSecret: false, initialValue }],
      submitLabel: 'Pin',
    });
    if (!response) return;
    const [text] = response.values;
    const result = portInputSchema.safeParse(text);
    if (!result.success) return addPort(text, result.error.issues[0]?.message);
    field.onChange([...new Set([...field.value, result.data])]);
  }

  return (
    <ListSection title="Pinned services" footer="These ports are forwarded each time you connect.">
      {field.value.map((port) => (
        <ListRow
          key={port}
          icon="globe"
          title={`Port ${port}`}
          accessory={
            <IconButton
              icon="x"
              label={`Unpin port ${port}`}
              tone="muted"
              size={18}
              onPress={() => field.onChange(field.value.filter((candidate) => candidate !== port))}
            />
          }
        />
      ))}
      <ListRow icon="plus" title="Pin a port" tone="primary" accessory={null} onPress={addPort} />
    </ListSection>
  );
}
