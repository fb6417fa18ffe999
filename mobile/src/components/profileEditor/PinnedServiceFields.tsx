import { useController } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { requestPort } from '../../services/profiles/requestPort';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

export function PinnedServiceFields() {
  const { prompts } = useRuntime();
  const { field } = useController<ProfileFormInput, 'pinnedServicePorts'>({
    name: 'pinnedServicePorts',
  });

  async function addPort() {
    const port = await requestPort(prompts, { title: 'Pin a service', submitLabel: 'Pin' });
    if (port !== null) field.onChange([...new Set([...field.value, port])]);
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
