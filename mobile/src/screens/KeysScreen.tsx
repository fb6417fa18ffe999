import { useState } from 'react';

import { CreateKeySheet } from '../components/keys/CreateKeySheet';
import { ImportKeySheet } from '../components/keys/ImportKeySheet';
import { KeyCard } from '../components/keys/KeyCard';
import { Button } from '../components/ui/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../components/ui/FloatingButton';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { ScreenList } from '../components/ui/ScreenList';
import { StateView } from '../components/ui/StateView';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useKeyStore } from '../hooks/useStores';
import type { SshKey } from '../types/sshKey';

export function KeysScreen() {
  const navigation = useAppNavigation();
  const keys = useKeyStore();
  const [sheet, setSheet] = useState<'create' | 'import' | null>(null);
  const showKey = ({ id }: SshKey) => navigation.navigate('KeyDetails', { keyId: id });

  return (
    <Screen>
      <ScreenHeader title="Keys">
        {keys.length > 0 && (
          <IconButton icon="download" label="Import key" onPress={() => setSheet('import')} />
        )}
      </ScreenHeader>
      {keys.length === 0 ? (
        <StateView
          icon="key"
          title="Sign in without passwords"
          message="Create a key, then install it on your servers. Its private half stays on this device."
        >
          <Button label="Create key" icon="plus" onPress={() => setSheet('create')} />
          <Button
            label="Import key"
            icon="download"
            variant="secondary"
            onPress={() => setSheet('import')}
          />
        </StateView>
      ) : (
        <>
          <ScreenList
            items={keys}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            renderItem={(key) => <KeyCard sshKey={key} onPress={() => showKey(key)} />}
          />
          <FloatingButton icon="plus" label="Create key" onPress={() => setSheet('create')} />
        </>
      )}
      {sheet === 'create' && <CreateKeySheet onAdded={showKey} onDismiss={() => setSheet(null)} />}
      {sheet === 'import' && <ImportKeySheet onAdded={showKey} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
