import { useController } from 'react-hook-form';

import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';

const STARTUP_OPTIONS = [
  { value: 'shell', label: 'Shell' },
  { value: 'tmux', label: 'tmux' },
  { value: 'command', label: 'Command' },
] as const;

const STARTUP_HINTS = {
  shell: 'Opens your login shell. What runs in it ends when the connection drops.',
  tmux: 'Opens a tmux session, so your job keeps running while the phone sleeps.',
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
