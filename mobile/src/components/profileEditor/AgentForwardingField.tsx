import { useController } from 'react-hook-form';

import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { AgentKeyRows } from '../keys/AgentKeyRows';
import { ListSection } from '../ui/ListSection';

const NOTE =
  'Each use asks you first. It works in the panes that you open from now on, on this device only. A later change of address, username or jump host turns it off.';

export function AgentForwardingField() {
  const { field } = useController<ProfileFormInput, 'agentKeyIds'>({ name: 'agentKeyIds' });
  return (
    <ListSection footer={field.value.length > 0 ? NOTE : undefined}>
      <AgentKeyRows keyIds={field.value} onChange={field.onChange} />
    </ListSection>
  );
}
