import { useController, useWatch } from 'react-hook-form';

import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { usesPersistentShells } from '../../types/profile';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/ListRow';
import { ListSection, Section } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';

const STARTUP_OPTIONS = [
  { value: 'shell', label: 'Shell' },
  { value: 'tmux', label: 'tmux' },
  { value: 'command', label: 'Command' },
] as const;

const STARTUP_HINTS = {
  shell: 'Opens your login shell.',
  tmux: 'Opens your tmux session “tensorside”, and creates it if needed.',
  command: 'Runs this in the first terminal pane when you connect.',
};

export function StartupFields() {
  const { field } = useController<ProfileFormInput, 'startupMode'>({ name: 'startupMode' });
  return (
    <Section title="Terminal opens with" footer={STARTUP_HINTS[field.value]}>
      <Card>
        <SegmentedControl
          label="Terminal opens with"
          options={STARTUP_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
        {field.value === 'command' && (
          <FormTextField
            name="startupCommand"
            label="Startup command"
            placeholder="cd ~/project"
            isMonospace
          />
        )}
      </Card>
    </Section>
  );
}

export function PersistentShellField() {
  const { field } = useController<ProfileFormInput, 'persistentShells'>({
    name: 'persistentShells',
  });
  const requireBiometric = useWatch<ProfileFormInput, 'requireBiometric'>({
    name: 'requireBiometric',
  });
  return (
    <ListSection footer="Needs tmux 3.2 or newer on the server. Anyone who can sign in to this account can open these shells.">
      <SwitchRow
        icon="anchor"
        title="Persistent shells"
        subtitle="Shells and their programs keep running when the connection drops."
        value={usesPersistentShells({ persistentShells: field.value, requireBiometric })}
        onChange={field.onChange}
      />
    </ListSection>
  );
}
