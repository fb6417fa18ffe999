import type { ServerProfile } from '../../types/profile';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/ListSection';

export function SignInFields({ profile }: { profile: ServerProfile | undefined }) {
  return (
    <Section title="Sign-in">
      <Card>
        <FormTextField
          name="password"
          label="Password"
          isSecret
          hint={
            profile
              ? 'Leave empty to keep the saved password.'
              : 'Kept in the keychain. Leave empty to be asked when you connect.'
          }
        />
      </Card>
    </Section>
  );
}
