import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { KEY_SIZES, keyFormSchema, type KeyForm } from '../../services/keys/keyForm';
import type { KeyType, SshKey } from '../../types/sshKey';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

const TYPE_OPTIONS = [
  { value: 'ed25519', label: 'Ed25519' },
  { value: 'rsa', label: 'RSA' },
  { value: 'ecdsa', label: 'ECDSA' },
] as const;

const TYPE_HINTS = {
  ed25519: 'Recommended: small, fast and accepted by current servers.',
  rsa: 'For older servers. A 4096-bit key can take a few seconds to create.',
  ecdsa: 'For servers whose policy requires NIST curves.',
};

export interface AddKeySheetProps {
  onAdded(key: SshKey): void;
  onDismiss(): void;
}

export function CreateKeySheet({ onAdded, onDismiss }: AddKeySheetProps) {
  const { keys } = useRuntime();
  const form = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: {
      name: '',
      comment: '',
      type: 'ed25519' as KeyType,
      bits: KEY_SIZES.ed25519.defaultSize,
    },
  });
  const [type, bits] = useWatch({ control: form.control, name: ['type', 'bits'] });
  const { isSubmitting, errors } = form.formState;

  function selectType(nextType: KeyType) {
    form.setValue('type', nextType);
    form.setValue('bits', KEY_SIZES[nextType].defaultSize);
  }

  async function createKey(values: KeyForm) {
    try {
      const key = await keys.createKey(values);
      playHaptic('success');
      onDismiss();
      onAdded(key);
    } catch (error) {
      form.setError('root', { message: describeError(error, { feature: 'keys' }).message });
    }
  }

  return (
    <BottomSheet
      title="Create a key"
      onDismiss={onDismiss}
      footer={
        <Button label="Create" isBusy={isSubmitting} onPress={form.handleSubmit(createKey)} />
      }
    >
      <FormProvider {...form}>
        <Column gap="md">
          {errors.root?.message && <Callout tone="error" message={errors.root.message} />}
          <SegmentedControl
            label="Key type"
            options={TYPE_OPTIONS}
            value={type}
            onChange={selectType}
          />
          {type !== 'ed25519' && (
            <SegmentedControl
              label={type === 'rsa' ? 'Key size' : 'Curve'}
              options={KEY_SIZES[type].sizes.map((size) => ({
                value: size,
                label: type === 'rsa' ? `${size} bits` : `P-${size}`,
              }))}
              value={bits}
              onChange={(size) => form.setValue('bits', size)}
            />
          )}
          <AppText variant="caption" tone="muted">
            {TYPE_HINTS[type]}
          </AppText>
          <FormTextField name="name" label="Key name" placeholder="My phone" />
          <FormTextField
            name="comment"
            label="Comment"
            placeholder="me@phone"
            hint="Servers show this next to the public key."
            isMonospace
          />
        </Column>
      </FormProvider>
    </BottomSheet>
  );
}
