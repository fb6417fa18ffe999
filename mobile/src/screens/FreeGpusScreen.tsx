import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FreeGpuControls } from '../components/freeGpus/FreeGpuControls';
import { FreeGpuServerCard } from '../components/freeGpus/FreeGpuServerCard';
import { ScanFailureRow } from '../components/freeGpus/ScanFailureRow';
import { AllocationSheet, type PoolChoice } from '../components/slurm/AllocationSheet';
import { ClusterCard } from '../components/slurm/ClusterCard';
import { ClusterPolling } from '../components/slurm/ClusterPolling';
import { ActionBar } from '../components/ui/ActionBar';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { Column, Row } from '../components/ui/Stack';
import { StateView } from '../components/ui/StateView';
import { useGpuServers } from '../hooks/useGpuServers';
import { useOpenGpuTerminal } from '../hooks/useOpenGpuTerminal';
import { useRuntime } from '../hooks/useRuntime';
import { useClusters, type Cluster } from '../hooks/useSlurm';
import { useFreeGpuStore, useProfileStore } from '../hooks/useStores';
import { formatCount } from '../services/formatValues';
import { formatGpuIndexes } from '../services/freeGpus/createGpuTerminalRequest';
import type { ScanFailure } from '../services/freeGpus/describeScanError';
import type { SnapshotGpu } from '../services/freeGpus/gpuSnapshot';
import {
  DEFAULT_GPU_FILTER,
  type GpuFilter,
  type GpuServer,
} from '../services/freeGpus/listFreeGpus';
import type { GpuPool } from '../services/slurm/partitionProbe';
import { CONTENT_COLUMN_STYLE, space } from '../theme/tokens';
import type { ServerProfile } from '../types/profile';

type ListItem =
  | { kind: 'server'; key: string; server: GpuServer }
  | { kind: 'cluster'; key: string; cluster: Cluster; pools: GpuPool[] }
  | { kind: 'failure'; key: string; profile: ServerProfile; failure: ScanFailure }
  | { kind: 'empty' | 'problemHeading'; key: string };

function NoGpusView({ hasReadings }: { hasReadings: boolean }) {
  const { freeGpus } = useRuntime();
  const { isRunning, finishedCount, failures } = useFreeGpuStore();
  if (isRunning) return null;
  if (hasReadings) {
    const message = 'Lower the minimum memory, include GPUs in use, or check again.';
    return <StateView icon="cpu" tone="muted" title="No free GPU matches" message={message} />;
  }
  if (finishedCount > 0 && finishedCount <= Object.values(failures).filter(Boolean).length) {
    const message = 'Tap a server below to connect to it and read its GPUs.';
    return <StateView icon="cpu" tone="muted" title="No server was checked" message={message} />;
  }
  if (finishedCount > 0) {
    return (
      <StateView
        icon="cpu"
        tone="muted"
        title="No GPUs found"
        message="No server that answered has a GPU."
      />
    );
  }
  return (
    <StateView
      icon="cpu"
      title="Which GPU is free?"
      message="The app signs in to each server that needs no prompt, reads its GPUs and signs out."
    >
      <Button label="Check all servers" onPress={() => void freeGpus.checkAllServers()} />
    </StateView>
  );
}

function SelectionBar({ server, gpus }: { server: GpuServer; gpus: SnapshotGpu[] }) {
  const openTerminal = useOpenGpuTerminal();
  const { profile, snapshot } = server;
  return (
    <ActionBar>
      <Row gap="md">
        <Column isFlexible>
          <AppText isBold numberOfLines={1}>
            {formatGpuIndexes(gpus.map(({ index }) => index))}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            on {profile.name}
          </AppText>
        </Column>
        <Button
          label="Open terminal"
          icon="terminal"
          onPress={() => void openTerminal(profile.id, snapshot, gpus)}
        />
      </Row>
    </ActionBar>
  );
}

function useListItems(servers: GpuServer[], clusters: Cluster[], filter: GpuFilter): ListItem[] {
  const failures = useFreeGpuStore((state) => state.failures);
  const serverItems = servers
    .filter(({ gpus }) => gpus.length > 0)
    .map((server): ListItem => ({ kind: 'server', key: server.profile.id, server }));
  for (const cluster of clusters) {
    const pools = cluster.snapshot.pools.filter(
      (pool) => filter.includesBusy || pool.freeCount > 0,
    );
    if (pools.length > 0)
      serverItems.push({ kind: 'cluster', key: cluster.profile.id, cluster, pools });
  }
  const failureItems = useProfileStore().flatMap((profile): ListItem[] => {
    const failure = failures[profile.id];
    return failure ? [{ kind: 'failure', key: `failure:${profile.id}`, profile, failure }] : [];
  });
  if (serverItems.length === 0) serverItems.push({ kind: 'empty', key: 'empty' });
  if (failureItems.length > 0) failureItems.unshift({ kind: 'problemHeading', key: 'heading' });
  return [...serverItems, ...failureItems];
}

export function FreeGpusScreen() {
  const { bottom } = useSafeAreaInsets();
  const { freeGpus } = useRuntime();
  const isScanning = useFreeGpuStore(({ isRunning }) => isRunning);
  const [filter, setFilter] = useState(DEFAULT_GPU_FILTER);
  const servers = useGpuServers(filter);
  const clusters = useClusters();
  const serverCount = servers.length + clusters.length;
  const items = useListItems(servers, clusters, filter);
  const [poolChoice, setPoolChoice] = useState<PoolChoice | null>(null);

  // A terminal is on one server. A chosen GPU that leaves the list also leaves the selection.
  const [selection, setSelection] = useState({ profileId: '', indexes: [] as number[] });
  const selectedServer = servers.find(({ profile }) => profile.id === selection.profileId);
  const selectedGpus = (selectedServer?.gpus ?? [])
    .filter(({ index }) => selection.indexes.includes(index))
    .sort((first, second) => first.index - second.index);
  const getSelectedIndexes = (profileId: string) =>
    profileId === selection.profileId ? selectedGpus.map(({ index }) => index) : [];

  function toggleGpu(profileId: string, gpuIndex: number): void {
    const indexes = new Set(getSelectedIndexes(profileId));
    if (!indexes.delete(gpuIndex)) indexes.add(gpuIndex);
    setSelection({ profileId, indexes: [...indexes] });
  }

  function renderItem(item: ListItem) {
    switch (item.kind) {
      case 'server':
        return (
          <FreeGpuServerCard
            server={item.server}
            selectedIndexes={getSelectedIndexes(item.key)}
            onToggle={(gpuIndex) => toggleGpu(item.key, gpuIndex)}
          />
        );
      case 'cluster':
        return (
          <ClusterCard
            cluster={item.cluster}
            pools={item.pools}
            hasMemoryFilter={filter.minFreeBytes > 0}
            onChoose={setPoolChoice}
          />
        );
      case 'empty':
        return <NoGpusView hasReadings={serverCount > 0} />;
      case 'problemHeading':
        return (
          <AppText role="heading" variant="micro" tone="muted" isBold style={styles.heading}>
            NOT CHECKED
          </AppText>
        );
      case 'failure':
        return <ScanFailureRow profile={item.profile} failure={item.failure} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Free GPUs"
        subtitle={serverCount > 0 ? `${formatCount(serverCount, 'server')} with GPUs` : undefined}
      >
        {isScanning ? (
          <Button label="Stop" variant="plain" onPress={freeGpus.stopScan} />
        ) : (
          <Button
            label="Check all"
            icon="refresh-cw"
            variant="plain"
            onPress={() => void freeGpus.checkAllServers()}
          />
        )}
      </ScreenHeader>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
        ListHeaderComponent={
          <View style={styles.content}>
            <FreeGpuControls filter={filter} onChange={setFilter} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={[styles.content, styles.item]}>{renderItem(item)}</View>
        )}
      />
      {selectedServer && selectedGpus.length > 0 && (
        <SelectionBar server={selectedServer} gpus={selectedGpus} />
      )}
      <ClusterPolling />
      {poolChoice && <AllocationSheet choice={poolChoice} onDismiss={() => setPoolChoice(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: space.lg,
  },
  item: { paddingTop: space.sm + 2 },
  heading: { paddingTop: space.sm, letterSpacing: 0.6 },
});
