import { useState } from 'react';

import { useKeyStore } from '../../hooks/useStores';
import { formatKeyType } from '../../services/keys/describeKey';
import type { SshKey } from '../../types/sshKey';
import { MenuSheet } from '../ui/MenuSheet';
import { CreateKeySheet } from './CreateKeySheet';
import { ImportKeySheet } from './ImportKeySheet';

const FINGERPRINT_LENGTH = 'SHA256:'.length + 8;

interface KeyChoiceSheetProps {
  selectedKeyId: string | null;
  onSelect(key: SshKey): void;
  onDismiss(): void;
}

/** Selects an existing key, or continues in the sheet that creates or imports one. */
export function KeyChoiceSheet({ selectedKeyId, onSelect, onDismiss }: KeyChoiceSheetProps) {
  const keys = useKeyStore();
  const [step, setStep] = useState<'choose' | 'create' | 'import'>('choose');

  if (step === 'create') return <CreateKeySheet onAdded={onSelect} onDismiss={onDismiss} />;
  if (step === 'import') return <ImportKeySheet onAdded={onSelect} onDismiss={onDismiss} />;
  return (
    <MenuSheet
      title="Sign in with"
      onDismiss={onDismiss}
      items={[
        ...keys.map((key) => ({
          label: key.name,
          // Two keys can have one name.
          description: `${formatKeyType(key)} · ${key.fingerprint.slice(0, FINGERPRINT_LENGTH)}…`,
          icon: 'key' as const,
          isSelected: key.id === selectedKeyId,
          onPress: () => onSelect(key),
        })),
        {
          label: 'Create a key',
          icon: 'plus',
          preventsDismiss: true,
          onPress: () => setStep('create'),
        },
        {
          label: 'Import a key',
          icon: 'download',
          preventsDismiss: true,
          onPress: () => setStep('import'),
        },
      ]}
    />
  );
}
