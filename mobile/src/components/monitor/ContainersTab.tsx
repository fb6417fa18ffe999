import { useState } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useRuntime } from '../../hooks/useRuntime';
import { usePolledReading } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import {
  buildContainerShellScript,
  getContainerActions,
  groupContainers,
} from '../../services/telemetry/containers/containerCommands';
import type { ContainerListing } from '../../services/telemetry/containers/containerListProbe';
import {
  getShortId,
  type ContainerUsage,
} from '../../services/telemetry/containers/containerStatsProbe';
import type { Container } from '../../services/telemetry/containers/parseContainers';
import { formatMemory, formatQuantity, joinLabels } from '../../services/telemetry/formatReadings';
import { CONTAINER_ACTION_TEXT } from '../../store/monitorActions';
import type { Tone } from '../../theme/themes';
import { Callout } from '../ui/Callout';
import { GroupedList } from '../ui/GroupedList';
import { MenuSheet } from '../ui/MenuSheet';
import { Column } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { Touchable } from '../ui/Touchable';
import { StatusRow } from './metricViews';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';

const LIST_INTERVAL_MS = 4000;
const MAX_SHOWN_PORT_COUNT = 4;
const ACTION_ICONS = {
  start: 'play',
  unpause: 'play',
  stop: 'square',
  restart: 'rotate-cw',
  kill: 'x-octagon',
} as const;

function getStateTone({ state, status }: Container): Tone {
  if (status.includes('unhealthy') || state === 'dead') return 'error';
  if (state === 'running') return 'success';
  return state === 'exited' || state === 'created' ? 'muted' : 'warning';
}

function describeUsage({ state, status }: Container, usage: ContainerUsage | undefined): string {
  if (state !== 'running') return status;
  const cpu = formatQuantity(usage?.cpuPct ?? null, '%', true);
  return joinLabels(`CPU ${cpu}`, `RAM ${formatMemory(usage?.memUsed ?? null)}`, status);
}

function describePorts({ ports }: Container): string {
  return joinLabels(
    ...ports
      .slice(0, MAX_SHOWN_PORT_COUNT)
      .map((port) => `:${port.hostPort} → ${port.containerPort}`),
    ports.length > MAX_SHOWN_PORT_COUNT && `${ports.length - MAX_SHOWN_PORT_COUNT} more`,
  );
}

function ContainerList({
  telemetry,
  listing,
  onSelect,
}: Pick<MonitorTabProps, 'telemetry'> & {
  listing: ContainerListing;
  onSelect(container: Container): void;
}) {
  const stats = usePolledReading(telemetry.containerStats);
  const pendingActions = useStore(telemetry.pendingActions);
  const groups = groupContainers(listing.containers);
  if (groups.length === 0 && listing.failures.length === 0) {
    return (
      <StateView
        icon="box"
        title="No containers"
        message="Containers appear here once you create one on the server."
      />
    );
  }

  const renderContainer = (container: Container) => {
    const pendingAction = pendingActions[container.id];
    const usage = stats.error === null ? stats.value?.get(getShortId(container.id)) : undefined;
    return (
      <Touchable
        label={`${container.name}, ${pendingAction ?? container.state}`}
        onPress={() => onSelect(container)}
      >
        <StatusRow
          name={container.name}
          status={pendingAction ? `${pendingAction}…` : container.state}
          tone={pendingAction ? 'info' : getStateTone(container)}
          lines={[container.image, describeUsage(container, usage), describePorts(container)]}
        />
      </Touchable>
    );
  };
  return (
    <GroupedList
      header={
        <Column gap="sm">
          {listing.failures.map(({ engine, error }) => {
            const { title, message } = describeError(error, { feature: 'telemetry' });
            return (
              <Callout
                key={engine}
                tone="warning"
                title={`${engine}: ${title}`}
                message={message}
              />
            );
          })}
        </Column>
      }
      groups={groups.map(([project, containers]) => ({
        title: project === null ? 'Containers' : `Compose · ${project}`,
        rows: containers.map((container) => ({
          key: container.id,
          render: () => renderContainer(container),
        })),
      }))}
    />
  );
}

export function ContainersTab({ profileId, telemetry }: MonitorTabProps) {
  const { monitorActions } = useRuntime();
  const openTerminal = useOpenTerminal();
  const [menuTarget, setMenuTarget] = useState<Container | null>(null);
  const navigation = useAppNavigation();
  const openLog = ({ engine, id, name }: Container) =>
    navigation.navigate('LogViewer', {
      profileId,
      title: name,
      source: { kind: 'container', engine, id },
    });
  return (
    <>
      <ReadingView
        profileId={profileId}
        poller={telemetry.containers}
        intervalMs={LIST_INTERVAL_MS}
        loadingLabel="Listing containers"
        missingTool={{ icon: 'box', message: 'Container readings need docker, podman or nerdctl.' }}
      >
        {(listing) => (
          <ContainerList telemetry={telemetry} listing={listing} onSelect={setMenuTarget} />
        )}
      </ReadingView>
      {menuTarget && (
        <MenuSheet
          title={menuTarget.name}
          subtitle={menuTarget.image}
          onDismiss={() => setMenuTarget(null)}
          items={[
            { label: 'Open log', icon: 'file-text', onPress: () => openLog(menuTarget) },
            menuTarget.state === 'running' && {
              label: 'Open a shell',
              icon: 'terminal',
              onPress: () =>
                openTerminal(profileId, {
                  title: menuTarget.name,
                  script: buildContainerShellScript(menuTarget),
                }),
            },
            ...getContainerActions(menuTarget).map((action) => ({
              label: CONTAINER_ACTION_TEXT[action].label,
              icon: ACTION_ICONS[action],
              isDestructive: action === 'kill',
              onPress: () => void monitorActions.changeContainer(telemetry, menuTarget, action),
            })),
          ]}
        />
      )}
    </>
  );
}
