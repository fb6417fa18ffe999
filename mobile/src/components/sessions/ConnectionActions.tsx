import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeyInstallation } from '../../hooks/useKeyInstallation';
import { useProfileAuthorization } from '../../hooks/useProfileAuthorization';
import { useRuntime } from '../../hooks/useRuntime';
import { useKeyStore, useProfile } from '../../hooks/useStores';
import { KeyRejectedError } from '../../services/sessions/KeyRejectedError';
import type { ConnectionError } from '../../services/sessions/openConnection';
import type { ServerProfile } from '../../types/profile';
import type { SshKey } from '../../types/sshKey';
import { CertificateSheet, getCertificateActionLabel } from '../keys/CertificateSheet';
import { InstallationStatus } from '../keys/InstallationStatus';
import { KeyChoiceSheet } from '../keys/KeyChoiceSheet';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Stack';

interface InstallKeyButtonProps {
  hop: ServerProfile;
  sshKey: SshKey;
  onInstalled(): void;
}

function InstallKeyButton({ hop, sshKey, onInstalled }: InstallKeyButtonProps) {
  const { installation, startInstallation, dismissInstallation } = useKeyInstallation(
    sshKey,
    onInstalled,
  );
  const navigation = useAppNavigation();
  const installKey = () => startInstallation(hop);

  if (!installation)
    return <Button label="Install key with password" icon="upload" onPress={installKey} />;
  return (
    <>
      <InstallationStatus
        installation={installation}
        onRetry={installKey}
        onDismiss={dismissInstallation}
      />
      {installation.status === 'failed' && (
        <Button
          label="Show the public key"
          variant="secondary"
          onPress={() => navigation.navigate('KeyDetails', { keyId: sshKey.id })}
        />
      )}
    </>
  );
}

function ChooseKeyButton({
  hop,
  ...buttonProps
}: { hop: ServerProfile } & Omit<ButtonProps, 'onPress'>) {
  const { profiles, notices } = useRuntime();
  const authorizeProfile = useProfileAuthorization();
  const [isChoosing, setIsChoosing] = useState(false);

  async function assignKey({ id: keyId }: SshKey) {
    if (await authorizeProfile(hop))
      await profiles.updateProfile(hop.id, { authType: 'key', keyId });
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <KeyChoiceSheet
          selectedKeyId={hop.keyId}
          onSelect={(key) => assignKey(key).catch(notices.showError)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface CertificateButtonProps extends Pick<ButtonProps, 'variant'> {
  sshKey: SshKey;
  onAttached(): void;
}

function CertificateButton({ variant, ...sheetProps }: CertificateButtonProps) {
  const [isAttaching, setIsAttaching] = useState(false);
  return (
    <>
      <Button
        label={getCertificateActionLabel(sheetProps.sshKey)}
        icon="award"
        variant={variant}
        onPress={() => setIsAttaching(true)}
      />
      {isAttaching && <CertificateSheet {...sheetProps} onDismiss={() => setIsAttaching(false)} />}
    </>
  );
}

function isKeyNeeded(error: ConnectionError | null): boolean {
  return error?.code === 'keyMissing' || error?.code === 'passwordNotAccepted';
}

/** True when connecting again with the same key cannot help. */
export function hasKeyRemedy(error: ConnectionError | null): boolean {
  return isKeyNeeded(error) || error?.cause instanceof KeyRejectedError;
}

interface ConnectionActionsProps {
  profile: ServerProfile;
  error: ConnectionError | null;
}

/** The next steps for a session that is not connected. They act on the hop that failed. */
export function ConnectionActions({ profile, error }: ConnectionActionsProps) {
  const navigation = useAppNavigation();
  const { sessions } = useRuntime();
  const hop = useProfile(error?.hop.id) ?? profile;
  const hopKey = useKeyStore().find(({ id }) => id === hop.keyId);
  const rejection = error?.cause instanceof KeyRejectedError ? error.cause : undefined;
  const rejectedKey = rejection && hopKey;
  const canInstallKey = rejection?.isPasswordOffered && !rejectedKey?.certificate;
  const needsKey = isKeyNeeded(error);
  const connectSession = () => void sessions.openSession(profile.id).connect();
  const editAction = {
    label: hop.id === profile.id ? 'Edit server' : `Edit ${hop.name}`,
    onPress: () => navigation.navigate('ProfileEditor', { profileId: hop.id }),
  };

  // `error.hop` is the profile as it was during the attempt, so an edit makes the error obsolete.
  const isRetryDue =
    useIsFocused() && hop.id === error?.hop.id && hop.updatedAt !== error.hop.updatedAt;
  useEffect(() => {
    if (isRetryDue) void sessions.openSession(profile.id).connect();
  }, [isRetryDue, sessions, profile.id]);

  return (
    <>
      {rejectedKey && canInstallKey && (
        <InstallKeyButton hop={hop} sshKey={rejectedKey} onInstalled={connectSession} />
      )}
      {rejectedKey && (
        <CertificateButton
          sshKey={rejectedKey}
          variant={canInstallKey ? 'secondary' : 'primary'}
          onAttached={connectSession}
        />
      )}
      {rejectedKey && <ChooseKeyButton hop={hop} label="Choose another key" variant="secondary" />}
      {needsKey && <ChooseKeyButton hop={hop} label="Choose a key" icon="key" />}
      {rejectedKey || needsKey ? (
        <Row isWrapping style={styles.links}>
          <Button label="Connect again" variant="plain" onPress={connectSession} />
          <Button {...editAction} variant="plain" />
        </Row>
      ) : (
        <>
          <Button
            label={error ? 'Try again' : 'Connect'}
            icon="refresh-cw"
            onPress={connectSession}
          />
          <Button {...editAction} variant="secondary" />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
