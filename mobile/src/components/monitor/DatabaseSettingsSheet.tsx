import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import { usePolledReading } from '../../hooks/useTelemetry';
import { databaseFormSchema, type DatabaseKind } from '../../services/telemetry/monitorSettings';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';
import { FormSheet } from '../ui/FormSheet';
import type { MonitorTabProps } from './monitorTabProps';

const ON_SERVER_LABEL = 'The server itself';

interface DatabaseSettingsSheetProps extends MonitorTabProps {
  kind: DatabaseKind;
  title: string;
  onDismiss(): void;
}

export function DatabaseSettingsSheet({
  profileId,
  telemetry,
  kind,
  title,
  onDismiss,
}: DatabaseSettingsSheetProps) {
  const { monitorSettings } = useRuntime();
  const settings = monitorSettings.getSettings(profileId)[kind];
  const containers = usePolledReading(telemetry.containers).value?.containers ?? [];
  const [container, setContainer] = useState(settings.container);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(databaseFormSchema),
    defaultValues: {
      user: settings.user,
      port: String(settings.port ?? ''),
      database: settings.database,
    },
  });

  return (
    <>
      <FormSheet
        title={title}
        form={form}
        onDismiss={onDismiss}
        onSave={async (fields) => {
          await monitorSettings.saveDatabaseSettings(profileId, kind, { ...fields, container });
          void telemetry.databases[kind].restart();
        }}
      >
        <ListSection>
          <ListRow
            title="Client runs in"
            value={container?.name ?? ON_SERVER_LABEL}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListSection>
        <FormTextField name="user" label="User" placeholder="Default" isMonospace />
        <FormTextField
          name="port"
          label="Port"
          placeholder="Default"
          keyboardType="number-pad"
          isMonospace
        />
        <FormTextField name="database" label="Database" placeholder="Default" isMonospace />
      </FormSheet>
      {isPickerOpen && (
        <MenuSheet
          title="Client runs in"
          onDismiss={() => setIsPickerOpen(false)}
          items={[
            {
              label: ON_SERVER_LABEL,
              icon: 'server',
              isSelected: container === null,
              onPress: () => setContainer(null),
            },
            ...containers
              .filter(({ state }) => state === 'running')
              .map(({ engine, name, image }) => ({
                label: name,
                description: image,
                icon: 'box' as const,
                isSelected: container?.name === name,
                onPress: () => setContainer({ engine, name }),
              })),
          ]}
        />
      )}
    </>
  );
}
