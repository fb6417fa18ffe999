import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useIsKeyMissing } from '../../hooks/useCredentialStatus';
import { useKeyStore } from '../../hooks/useStores';
import { formatKeyType } from '../../services/keys/describeKey';
import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { KeyChoiceSheet } from '../keys/KeyChoiceSheet';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { PickerField } from './PickerField';

export function KeyPicker() {
  const { field, fieldState } = useController<ProfileFormInput, 'keyId'>({ name: 'keyId' });
  const keys = useKeyStore();
  const selectedKey = keys.find(({ id }) => id === field.value);
  const isMissing = useIsKeyMissing(field.value);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <PickerField
        label="Key"
        value={selectedKey ? `${selectedKey.name} · ${formatKeyType(selectedKey)}` : 'Choose a key'}
        onPress={() => setIsChoosing(true)}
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
            If the server does not have this key yet, you can install it when you connect.
          </AppText>
        )
      )}
      {isChoosing && (
        <KeyChoiceSheet
          selectedKeyId={field.value}
          onSelect={({ id }) => field.onChange(id)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
