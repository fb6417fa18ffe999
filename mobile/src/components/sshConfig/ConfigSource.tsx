import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import {
  MAX_CONFIG_BYTES,
  parseSshConfig,
  type SshConfig,
} from '../../services/sshConfig/parseSshConfig';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Section } from '../ui/ListSection';
import { ScreenScrollView } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { ConfigWarnings } from './ConfigWarnings';

const CONFIG_MESSAGES = {
  configTooLarge:
    'This is larger than 1 MB, so it is probably not an ssh_config file. Choose another.',
  notPlainText:
    'This is not a plain text file. If it is your ssh_config, save it as UTF-8 and try again.',
};
const NO_HOSTS_MESSAGE =
  'No hosts were found. Each server needs a line such as “Host train-01”, without wildcards.';

interface ConfigSourceProps {
  pastedText: string;
  onChangeText(text: string): void;
  onParsed(config: SshConfig): void;
}

export function ConfigSource({ pastedText, onChangeText, onParsed }: ConfigSourceProps) {
  const { adapters, appLock } = useRuntime();
  const [failure, setFailure] = useState<{ message: string; warnings?: string[] }>();
  const showError = (error: unknown) =>
    setFailure({ message: describeError(error, CONFIG_MESSAGES) });

  async function readConfig(text: string) {
    const config = parseSshConfig(text);
    if (config.hosts.length > 0) onParsed(config);
    else setFailure({ message: NO_HOSTS_MESSAGE, warnings: config.warnings });
  }

  async function chooseFile() {
    const file = await appLock.runWithoutLocking(() =>
      adapters.textFiles.pickTextFile(MAX_CONFIG_BYTES),
    );
    if (file?.text === null) setFailure({ message: CONFIG_MESSAGES.configTooLarge });
    else if (file) await readConfig(file.text);
  }

  return (
    <ScreenScrollView>
      {failure && <Callout tone="error" message={failure.message} />}
      <Section title="From a file">
        <Card>
          <AppText tone="muted">
            Send ~/.ssh/config from your computer to this device, then choose it. You pick which
            hosts to add next.
          </AppText>
          <Button
            label="Choose file"
            icon="file-text"
            onPress={() => chooseFile().catch(showError)}
          />
        </Card>
      </Section>
      <Section
        title="Or paste it"
        footer="Nothing in the text is run, and it stays on this device."
      >
        <Card>
          <TextField
            label="ssh_config text"
            placeholder={'Host train-01\n  HostName 10.0.4.11\n  User ml'}
            value={pastedText}
            onChangeText={onChangeText}
            multiline
            numberOfLines={8}
            isMonospace
          />
          <Button
            label="Read hosts"
            variant="secondary"
            isDisabled={pastedText.trim() === ''}
            onPress={() => readConfig(pastedText).catch(showError)}
          />
        </Card>
      </Section>
      <ConfigWarnings warnings={failure?.warnings ?? []} />
    </ScreenScrollView>
  );
}
