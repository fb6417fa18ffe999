import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useIsKeyMissing } from '../../hooks/useCredentialStatus';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { formatKeyType } from '../../services/keys/describeKey';
import type { ProfileFormInput } from '../../services/profiles/profileForm';
import type { SshKey } from '../../types/sshKey';
import { CreateKeySheet } from '../keys/CreateKeySheet';
import { ImportKeySheet } from '../keys/ImportKeySheet';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { MenuSheet } from '../ui/MenuSheet';
import { PickerField } from './PickerField';

export function KeyPicker() {
  const { field, fieldState } = useController<ProfileFormInput, 'keyId'>({ name: 'keyId' });
  const keys = useRecord(useRuntime().keys.record);
  const selectedKey = keys.find(({ id }) => id === field.value);
  const isMissing = useIsKeyMissing(field.value);
  const [sheet, setSheet] = useState<'choose' | 'create' | 'import' | null>(null);
  const selectKey = ({ id }: SshKey) => field.onChange(id);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <PickerField
        label="Key"
        value={selectedKey ? `${selectedKey.name} · ${formatKeyType(selectedKey)}` : 'Choose a key'}
        onPress={() => setSheet('choose')}
      />
      {isMissing ? (
        <Callout
          tone="warning"
          message={
            field.value === null
              ? 'Choose, create or import a key before you connect.'
              : 'This server’s key is not on this device. Import it, or choose another.'
          }
        />
      ) : (
        fieldState.isDirty && (
          <AppText variant="caption" tone="muted">
            If the server does not have this key yet, save, then install it from Keys.
          </AppText>
        )
      )}
      {sheet === 'choose' && (
        <MenuSheet
          title="Sign in with"
          onDismiss={closeSheet}
          items={[
            ...keys.map((key) => ({
              label: key.name,
              description: formatKeyType(key),
              icon: 'key' as const,
              isSelected: key === selectedKey,
              onPress: () => selectKey(key),
            })),
            { label: 'Create a key', icon: 'plus', onPress: () => setSheet('create') },
            { label: 'Import a key', icon: 'download', onPress: () => setSheet('import') },
          ]}
        />
      )}
      {sheet === 'create' && <CreateKeySheet onAdded={selectKey} onDismiss={closeSheet} />}
      {sheet === 'import' && <ImportKeySheet onAdded={selectKey} onDismiss={closeSheet} />}
    </>
  );
}
