import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { MAX_KEY_FILE_BYTES } from '../../services/keys/extractPrivateKey';
import { CodedError } from '../../types/errors';
import type { SshKey } from '../../types/sshKey';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Stack';

interface CertificateSheetProps {
  sshKey: SshKey;
  onAttached?(): void;
  onDismiss(): void;
}

export function getCertificateActionLabel({ certificate }: SshKey): string {
  return certificate ? 'Replace certificate' : 'Attach certificate';
}

export function CertificateSheet({ sshKey, onAttached, onDismiss }: CertificateSheetProps) {
  const { adapters, appLock, keys } = useRuntime();
  const [errorText, setErrorText] = useState<string>();

  /** Null when the user cancels. */
  async function pickFileText(): Promise<string | null> {
    const file = await appLock.runWithoutLocking(() =>
      adapters.textFiles.pickTextFile(MAX_KEY_FILE_BYTES),
    );
    if (file?.text === null) {
      throw new CodedError(
        'certificateNotFound',
        `File is too large: maxBytes=${MAX_KEY_FILE_BYTES}`,
      );
    }
    return file?.text ?? null;
  }

  async function attachCertificate(readText: () => Promise<string | null>) {
    try {
      const text = await readText();
      if (text === null) return;
      await keys.attachCertificate(sshKey, text);
      playHaptic('success');
      onDismiss();
      onAttached?.();
    } catch (error) {
      setErrorText(describeError(error, { feature: 'keys' }).message);
    }
  }

  return (
    <BottomSheet
      title={getCertificateActionLabel(sshKey)}
      subtitle={sshKey.name}
      onDismiss={onDismiss}
    >
      <Column gap="md">
        {errorText === undefined ? (
          <AppText variant="caption" tone="muted">
            Use the “-cert.pub” file that was issued for this key.
          </AppText>
        ) : (
          <Callout tone="error" message={errorText} />
        )}
        <Button
          label="Paste certificate"
          icon="clipboard"
          onPress={() => attachCertificate(getStringAsync)}
        />
        <Button
          label="Choose certificate file"
          icon="file"
          variant="secondary"
          onPress={() => attachCertificate(pickFileText)}
        />
      </Column>
    </BottomSheet>
  );
}
