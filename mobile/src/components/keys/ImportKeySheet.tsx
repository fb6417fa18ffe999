import { useState } from 'react';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { MAX_KEY_FILE_BYTES } from '../../services/keys/extractPrivateKey';
import { CodedError, getErrorCode } from '../../types/errors';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import type { AddKeySheetProps } from './CreateKeySheet';

interface ImportKeySheetProps extends AddKeySheetProps {
  /** Replaces the file's name, for a key that an ssh_config names by its path. */
  keyName?: string;
}

export function ImportKeySheet({ keyName, onAdded, onDismiss }: ImportKeySheetProps) {
  const { adapters, appLock, keys, notices } = useRuntime();
  const [pastedText, setPastedText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isImporting, setIsImporting] = useState(false);

  async function importKey(name: string, text: string) {
    const { key, isNew } = await keys.importKey(name, text);
    playHaptic('success');
    if (!isNew) notices.showNotice({ text: `You already have this key as ${key.name}` });
    onDismiss();
    onAdded(key);
  }

  async function importFile() {
    const file = await appLock.runWithoutLocking(() =>
      adapters.textFiles.pickTextFile(MAX_KEY_FILE_BYTES),
    );
    if (!file) return;
    if (file.text === null) {
      throw new CodedError('keyFileTooLarge', `File is too large: maxBytes=${MAX_KEY_FILE_BYTES}`);
    }
    await importKey(keyName ?? file.name, file.text);
  }

  async function runImport(action: () => Promise<void>) {
    setErrorText(undefined);
    setIsImporting(true);
    await action().catch((error: unknown) => {
      if (getErrorCode(error) !== 'cancelled')
        setErrorText(describeError(error, { feature: 'keys' }).message);
    });
    setIsImporting(false);
  }

  return (
    <BottomSheet
      title="Import a key"
      subtitle={keyName}
      onDismiss={onDismiss}
      footer={
        pastedText.trim() !== '' && (
          <Button
            label="Import pasted key"
            isBusy={isImporting}
            onPress={() => runImport(() => importKey(keyName ?? 'Pasted key', pastedText))}
          />
        )
      }
    >
      <Column gap="md">
        {errorText !== undefined && <Callout tone="error" message={errorText} />}
        <Button
          label="Choose key file"
          icon="file"
          variant={pastedText === '' ? 'primary' : 'secondary'}
          isDisabled={isImporting}
          onPress={() => runImport(importFile)}
        />
        <TextField
          label="Or paste the private key"
          hint="OpenSSH, PEM and PKCS#8 keys work, with or without a passphrase."
          value={pastedText}
          onChangeText={setPastedText}
          autoComplete="off"
          multiline
          numberOfLines={4}
          isMonospace
        />
      </Column>
    </BottomSheet>
  );
}
