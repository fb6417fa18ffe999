import { useState, type ReactNode } from 'react';

import { formatCount } from '../../services/formatValues';
import { joinLabels } from '../../services/telemetry/formatReadings';
import type {
  ClusterNode,
  Deployment,
  Pod,
} from '../../services/telemetry/kubernetes/clusterResources';
import {
  isPodHealthy,
  listNamespaces,
  type Cluster,
} from '../../services/telemetry/kubernetes/readCluster';
import { Button } from '../ui/Button';
import { GroupedList, type RowGroup } from '../ui/GroupedList';
import { MenuSheet } from '../ui/MenuSheet';
import { StatusRow } from './metricViews';
import type { MonitorTabProps } from './monitorTabProps';
import { ReadingView } from './ReadingView';

const ALL_NAMESPACES = 'All namespaces';
const TRANSITIONAL_STATUS = /^(Pending|Running|ContainerCreating|PodInitializing|Terminating)$/;

function renderNode({ name, status, isCordoned, gpuCount, gpuProduct }: ClusterNode) {
  const gpuText = gpuCount === 0 ? 'No GPUs' : formatCount(gpuCount, 'GPU');
  return (
    <StatusRow
      name={name}
      status={status}
      tone={status === 'Ready' ? 'success' : 'error'}
      lines={[joinLabels(gpuText, gpuProduct, isCordoned && 'cordoned')]}
    />
  );
}

function renderDeployment({ name, namespace, readyCount, desiredCount }: Deployment) {
  const tone = readyCount < desiredCount ? 'warning' : desiredCount === 0 ? 'muted' : 'success';
  return (
    <StatusRow
      name={name}
      status={`${readyCount}/${desiredCount} ready`}
      tone={tone}
      lines={[namespace]}
    />
  );
}

function renderPod(pod: Pod) {
  const { name, namespace, status, nodeName, gpuCount, restartCount } = pod;
  const failureTone = TRANSITIONAL_STATUS.test(status) ? 'warning' : 'error';
  const labels = joinLabels(
    namespace,
    nodeName,
    `${pod.readyCount}/${pod.containerCount} ready`,
    gpuCount > 0 && formatCount(gpuCount, 'GPU'),
    restartCount > 0 && formatCount(restartCount, 'restart'),
  );
  return (
    <StatusRow
      name={name}
      status={status}
      tone={isPodHealthy(pod) ? 'success' : failureTone}
      lines={[labels, pod.message]}
    />
  );
}

function createGroups({ nodes, deployments, pods }: Cluster, namespace: string): RowGroup[] {
  function createGroup<Item extends { name: string; namespace?: string }>(
    title: string,
    items: Item[] | null,
    renderItem: (item: Item) => ReactNode,
  ): RowGroup {
    const shownItems = (items ?? []).filter(
      (item) => namespace === ALL_NAMESPACES || (item.namespace ?? namespace) === namespace,
    );
    return {
      title: items ? `${title} · ${shownItems.length}` : title,
      emptyText: items
        ? `No ${title.toLowerCase()}.`
        : `Your account may not list ${title.toLowerCase()}.`,
      rows: shownItems.map((item) => ({
        key: `${item.namespace}/${item.name}`,
        render: () => renderItem(item),
      })),
    };
  }
  const failingPodsFirst = pods && [
    ...pods.filter((pod) => !isPodHealthy(pod)),
    ...pods.filter(isPodHealthy),
  ];
  return [
    createGroup('Nodes', nodes, renderNode),
    createGroup('Deployments', deployments, renderDeployment),
    createGroup('Pods', failingPodsFirst, renderPod),
  ];
}

function ClusterList({ cluster }: { cluster: Cluster }) {
  const [namespace, setNamespace] = useState(ALL_NAMESPACES);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <GroupedList
        header={
          <Button
            label={namespace}
            icon="filter"
            variant="secondary"
            onPress={() => setIsPickerOpen(true)}
          />
        }
        groups={createGroups(cluster, namespace)}
      />
      {isPickerOpen && (
        <MenuSheet
          title="Namespace"
          onDismiss={() => setIsPickerOpen(false)}
          items={[ALL_NAMESPACES, ...listNamespaces(cluster)].map((label) => ({
            label,
            isSelected: label === namespace,
            onPress: () => setNamespace(label),
          }))}
        />
      )}
    </>
  );
}

export function KubernetesTab({ profileId, telemetry }: MonitorTabProps) {
  return (
    <ReadingView
      profileId={profileId}
      poller={telemetry.cluster}
      loadingLabel="Reading the cluster"
      missingTool={{ icon: 'layers', message: 'Kubernetes readings need kubectl.' }}
    >
      {(cluster) => <ClusterList cluster={cluster} />}
    </ReadingView>
  );
}
