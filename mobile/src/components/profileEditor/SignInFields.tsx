import { useController } from 'react-hook-form';

import { useBiometricLabel } from '../../hooks/useBiometricLabel';
import { useIsPasswordMissing } from '../../hooks/useCredentialStatus';
import { useRuntime } from '../../hooks/useRuntime';
import type { ProfileFormInput } from '../../services/profiles/profileForm';
import type { ServerProfile } from '../../types/profile';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { CheckboxRow, SwitchRow } from '../ui/ListRow';
import { ListSection, Section } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';
import { KeyPicker } from './KeyPicker';

const AUTH_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Key' },
] as const;

function ProtectionSwitch() {
  const { appLock, notices } = useRuntime();
  const { field } = useController<ProfileFormInput, 'requireBiometric'>({
    name: 'requireBiometric',
  });
  const biometricLabel = useBiometricLabel();

  /** Turning it on prompts too, which proves that this device can open the server. */
  async function changeProtection(isProtected: boolean) {
    const reason = isProtected ? 'Protect this server' : 'Turn off the protection';
    if (await appLock.verifyOwner(reason)) field.onChange(isProtected);
  }

  return (
    <ListSection>
      <SwitchRow
        icon="lock"
        title={`Require ${biometricLabel}`}
        subtitle="To connect to or edit this server"
        value={field.value}
        onChange={(isProtected) => changeProtection(isProtected).catch(notices.showError)}
      />
    </ListSection>
  );
}

export function SignInFields({ profile }: { profile: ServerProfile | undefined }) {
  const { field: authType } = useController<ProfileFormInput, 'authType'>({ name: 'authType' });
  const { field: removal } = useController<ProfileFormInput, 'isPasswordRemoved'>({
    name: 'isPasswordRemoved',
  });
  const isPasswordMissing = useIsPasswordMissing(profile);
  const emptyHint = profile
    ? 'None is saved on this device. Enter it, or leave this empty to be asked when you connect.'
    : 'Kept in the keychain. Leave empty to be asked when you connect.';

  return (
    <Section title="Sign-in">
      <Card>
        <SegmentedControl
          label="Sign-in method"
          options={AUTH_OPTIONS}
          value={authType.value}
          onChange={authType.onChange}
        />
        {authType.value === 'key' ? (
          <KeyPicker />
        ) : (
          <FormTextField
            name="password"
            label="Password"
            isSecret
            hint={isPasswordMissing ? emptyHint : 'Leave empty to keep the saved password.'}
          />
        )}
        {!isPasswordMissing && (
          <CheckboxRow
            isFlush
            title="Forget the saved password"
            value={removal.value}
            onChange={removal.onChange}
          />
        )}
      </Card>
      <ProtectionSwitch />
    </Section>
  );
}
