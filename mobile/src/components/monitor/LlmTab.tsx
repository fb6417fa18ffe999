import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import type { LlmServer } from '../../services/telemetry/llm/readLlmServer';
import { llmEndpointFormSchema } from '../../services/telemetry/monitorSettings';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { MenuSheet } from '../ui/MenuSheet';
import { StateView } from '../ui/StateView';
import { CardGrid } from './CardGrid';
import { FormSheet } from '../ui/FormSheet';
import { getLlmServerName, LlmServerCard } from './LlmServerCard';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';

function LlmEndpointSheet({
  profileId,
  telemetry,
  portText,
  onDismiss,
}: MonitorTabProps & { portText: string; onDismiss(): void }) {
  const { monitorSettings } = useRuntime();
  const form = useForm({
    resolver: zodResolver(llmEndpointFormSchema),
    defaultValues: { port: portText, apiKey: '' },
  });
  return (
    <FormSheet
      title={portText ? 'Set the API key' : 'Add an LLM server'}
      form={form}
      onDismiss={onDismiss}
      onSave={async ({ port, apiKey }) => {
        await monitorSettings.saveLlmPort(profileId, port, apiKey);
        void telemetry.llmServers.refresh();
      }}
    >
      <FormTextField
        name="port"
        label="Port"
        hint="Its HTTP port on this server."
        keyboardType="number-pad"
        isMonospace
      />
      <FormTextField
        name="apiKey"
        label="API key"
        hint="Optional. It is kept in the keychain. Left empty, a saved key stays."
        isSecret
        isMonospace
      />
    </FormSheet>
  );
}

export function LlmTab({ profileId, telemetry }: MonitorTabProps) {
  const { monitorSettings, notices } = useRuntime();
  const [portText, setPortText] = useState<string | null>(null);
  const [menuTarget, setMenuTarget] = useState<LlmServer | null>(null);
  const addButton = (
    <Button label="Add a server" icon="plus" variant="secondary" onPress={() => setPortText('')} />
  );
  const isRemovable = ({ port, health }: LlmServer) =>
    health === 'down' || monitorSettings.getSettings(profileId).llmPorts.includes(port);

  async function removeServer({ port }: LlmServer) {
    await monitorSettings.removeLlmPort(profileId, port);
    telemetry.clearLlmServerState(port);
    await telemetry.llmServers.refresh();
  }

  return (
    <>
      <ReadingView
        profileId={profileId}
        poller={telemetry.llmServers}
        loadingLabel="Looking for LLM servers"
      >
        {(servers) =>
          servers.length === 0 ? (
            <StateView
              icon="message-square"
              title="No LLM server found"
              message="Ollama, vLLM, SGLang, TGI, llama.cpp and Triton appear here when they run. Add any other OpenAI-compatible server by its port."
            >
              {addButton}
            </StateView>
          ) : (
            <CardGrid footer={addButton}>
              {servers.map((server) => (
                <LlmServerCard
                  key={server.port}
                  server={server}
                  onShowMenu={() => setMenuTarget(server)}
                />
              ))}
            </CardGrid>
          )
        }
      </ReadingView>
      {menuTarget && (
        <MenuSheet
          title={getLlmServerName(menuTarget)}
          subtitle={`:${menuTarget.port}`}
          onDismiss={() => setMenuTarget(null)}
          items={[
            {
              label: 'Set the API key',
              icon: 'key',
              onPress: () => setPortText(String(menuTarget.port)),
            },
            isRemovable(menuTarget) && {
              label: 'Forget',
              description: 'Removes its saved port and key from this device.',
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => removeServer(menuTarget).catch(notices.showError),
            },
          ]}
        />
      )}
      {portText !== null && (
        <LlmEndpointSheet
          {...{ profileId, telemetry, portText }}
          onDismiss={() => setPortText(null)}
        />
      )}
    </>
  );
}
