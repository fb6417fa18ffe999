import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useProfileStore } from '../../hooks/useStores';
import { findJumpChain } from '../../services/profiles/findJumpChain';
import { formatLogin } from '../../services/profiles/formatAddress';
import { findJumpHostError, type ProfileFormInput } from '../../services/profiles/profileForm';
import { Card } from '../ui/Card';
import { Section } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';
import { PickerField } from './PickerField';

export function JumpHostField({ profileId }: { profileId: string | undefined }) {
  const { field } = useController<ProfileFormInput, 'jumpHostId'>({ name: 'jumpHostId' });
  const profiles = useProfileStore();
  const [isChoosing, setIsChoosing] = useState(false);
  const jumpHost = profiles.find(({ id }) => id === field.value);
  const error = findJumpHostError(profileId, field.value, profiles);
  const hopNames = (jumpHost && findJumpChain(jumpHost, profiles))?.map(({ name }) => name);
  const footer = hopNames
    ? ['This device', ...hopNames, 'this server'].join(' → ')
    : 'For a server that can be reached only through another of your servers.';

  return (
    <Section title="Route" footer={error ? undefined : footer}>
      <Card>
        <PickerField
          label="Jump host"
          value={jumpHost?.name ?? (field.value === null ? 'None' : 'Deleted server')}
          error={error}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <MenuSheet
          title="Connect through"
          onDismiss={() => setIsChoosing(false)}
          items={[
            {
              label: 'None',
              description: 'Connect directly',
              isSelected: field.value === null,
              onPress: () => field.onChange(null),
            },
            ...profiles.map(
              (profile) =>
                profile.id !== profileId && {
                  label: profile.name,
                  description: formatLogin(profile),
                  isSelected: profile === jumpHost,
                  onPress: () => field.onChange(profile.id),
                },
            ),
          ]}
        />
      )}
    </Section>
  );
}
