import { useState } from 'react';

import { ConfigReview } from '../components/sshConfig/ConfigReview';
import { ConfigSource } from '../components/sshConfig/ConfigSource';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { useBackButton } from '../hooks/useBackButton';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { SshConfig } from '../services/sshConfig/parseSshConfig';

export function SshConfigImportScreen() {
  const [pastedText, setPastedText] = useState('');
  const [config, setConfig] = useState<SshConfig | null>(null);
  const leaveScreen = useDiscardGuard(pastedText.trim() !== '');
  const closeReview = () => setConfig(null);
  useBackButton(config !== null, closeReview);

  return (
    <Screen>
      <ScreenHeader
        title="Import ssh_config"
        leading={
          config && <IconButton icon="chevron-left" label="Back" size={24} onPress={closeReview} />
        }
      />
      {config ? (
        <ConfigReview config={config} onImported={leaveScreen} />
      ) : (
        <ConfigSource pastedText={pastedText} onChangeText={setPastedText} onParsed={setConfig} />
      )}
    </Screen>
  );
}
