import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/ListSection';
import { Row } from '../ui/Stack';

export function AddressFields({ onHostBlur }: { onHostBlur(): void }) {
  const form = useFormContext<ProfileFormInput>();
  return (
    <Section title="Server">
      <Card>
        <FormTextField
          name="host"
          label="Host"
          placeholder="gpu.example.org"
          hint="You can paste user@host:port or a whole ssh command."
          inputMode="url"
          isMonospace
          returnKeyType="next"
          onBlur={onHostBlur}
          onSubmitEditing={() => form.setFocus('username')}
        />
        <Row gap="md" style={styles.row}>
          <View style={styles.username}>
            <FormTextField name="username" label="Username" isMonospace />
          </View>
          <View style={styles.port}>
            <FormTextField name="port" label="Port" inputMode="numeric" isMonospace />
          </View>
        </Row>
        <FormTextField name="name" label="Name" placeholder="Same as the host" />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  username: { flex: 3 },
  port: { flex: 2 },
});
