import { useState } from 'react';

import { usePickConfigFile } from '../../hooks/usePickConfigFile';
import { describeError } from '../../services/describeError';
import { parseSshConfig } from '../../services/sshConfig/parseSshConfig';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Section } from '../ui/ListSection';
import { ScreenScrollView } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { ConfigWarnings } from './ConfigWarnings';

const NO_HOSTS_MESSAGE =
  'No hosts were found. Each server needs a line such as “Host train-01”, without wildcards.';

interface ConfigSourceProps {
  pastedText: string;
  onChangeText(text: string): void;
  onParsed(text: string): void;
}

export function ConfigSource({ pastedText, onChangeText, onParsed }: ConfigSourceProps) {
  const pickFile = usePickConfigFile();
  const [failure, setFailure] = useState<{ message: string; warnings?: string[] }>();
  const showError = (error: unknown) => setFailure({ message: describeError(error).message });

  async function readConfig(text: string) {
    const config = parseSshConfig(text);
    if (config.hosts.length + config.includePatterns.length > 0) onParsed(text);
    else setFailure({ message: NO_HOSTS_MESSAGE, warnings: config.warnings });
  }

  async function chooseFile() {
    const file = await pickFile();
    if (file) await readConfig(file.text);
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
