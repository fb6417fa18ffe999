import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CertificateSection } from '../components/keys/CertificateSection';
import { ImportKeySheet } from '../components/keys/ImportKeySheet';
import { KeyServers } from '../components/keys/KeyServers';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { Card } from '../components/ui/Card';
import { CodeBlock } from '../components/ui/CodeBlock';
import { IconButton } from '../components/ui/IconButton';
import { ListRow, SwitchRow } from '../components/ui/ListRow';
import { ListSection, Section } from '../components/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { StateView } from '../components/ui/StateView';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsKeyMissing } from '../hooks/useCredentialStatus';
import { useKeyActions } from '../hooks/useKeyActions';
import { useKeyStore } from '../hooks/useStores';
import { formatDate } from '../services/formatDates';
import { formatKeyType } from '../services/keys/describeKey';
import type { RootStackParams } from '../types/navigation';
import type { SshKey } from '../types/sshKey';

function describeStorage({ storage }: SshKey): string {
  if (storage === 'keychain') return 'Kept in this device’s keychain, and never synced.';
  return 'Kept encrypted in this app’s storage, and never synced.';
}

function KeyDetails({ sshKey, onDeleted }: { sshKey: SshKey; onDeleted(): void }) {
  const actions = useKeyActions(sshKey, onDeleted);
  const isMissing = useIsKeyMissing(sshKey.id);
  const [isImporting, setIsImporting] = useState(false);
  const navigation = useAppNavigation();
  const origin = sshKey.origin === 'created' ? 'Created' : 'Imported';
  return (
    <Screen>
      <ScreenHeader
        title={sshKey.name}
        subtitle={`${formatKeyType(sshKey)} · ${origin} ${formatDate(sshKey.createdAt)}`}
      >
        <IconButton icon="edit-2" label="Rename key" size={18} onPress={actions.renameKey} />
      </ScreenHeader>
      <ScreenScrollView>
        {isMissing && (
          <Callout
            tone="warning"
            title="Not on this device"
            message="Backups do not carry private keys. Import this key again to use it here."
          >
            <Button label="Import key" variant="secondary" onPress={() => setIsImporting(true)} />
          </Callout>
        )}
        <Section title="Public key">
          <Card>
            <AppText variant="caption" isMonospace numberOfLines={4}>
              {sshKey.publicKey}
            </AppText>
            <CodeBlock label="Fingerprint" text={sshKey.fingerprint} />
            <Row>
              <Button
                label="Copy"
                icon="copy"
                variant="secondary"
                style={styles.action}
                onPress={actions.copyPublicKey}
              />
              <Button
                label="Share"
                icon="share"
                variant="secondary"
                style={styles.action}
                onPress={actions.sharePublicKey}
              />
            </Row>
          </Card>
        </Section>
        <KeyServers sshKey={sshKey} canInstall={!isMissing} />
        <CertificateSection sshKey={sshKey} onRemove={actions.removeCertificate} />
        <ListSection title="Private key" footer={isMissing ? undefined : describeStorage(sshKey)}>
          {!isMissing && sshKey.isEncrypted && (
            <SwitchRow
              icon="unlock"
              title="Remember passphrase"
              subtitle="In this device’s keychain, so that servers reconnect by themselves"
              value={sshKey.isPassphraseRemembered ?? false}
              onChange={(isOn) =>
                isOn ? actions.rememberPassphrase() : actions.forgetPassphrase()
              }
            />
          )}
          {!isMissing && (
            <ListRow icon="log-out" title="Export private key" onPress={actions.exportPrivateKey} />
          )}
          <ListRow
            icon="trash-2"
            title="Delete key"
            tone="error"
            accessory={null}
            onPress={actions.deleteKey}
          />
        </ListSection>
      </ScreenScrollView>
      {isImporting && (
        <ImportKeySheet
          onAdded={({ id }) => navigation.replace('KeyDetails', { keyId: id })}
          onDismiss={() => setIsImporting(false)}
        />
      )}
    </Screen>
  );
}

export function KeyDetailsScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'KeyDetails'>) {
  const sshKey = useKeyStore().find(({ id }) => id === route.params.keyId);
  if (sshKey) return <KeyDetails sshKey={sshKey} onDeleted={navigation.goBack} />;
  return (
    <Screen>
      <ScreenHeader title="Key" />
      <StateView icon="key" title="This key was deleted" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
