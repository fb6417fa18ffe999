import { getErrorCode } from '../../../types/errors';
import { ToolError, type Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import {
  createDeploymentsProbe,
  createNodesProbe,
  createPodsProbe,
  type ClusterNode,
  type Deployment,
  type Pod,
} from './clusterResources';

/** A list is null when the account may not read it. */
export interface Cluster {
  nodes: ClusterNode[] | null;
  deployments: Deployment[] | null;
  pods: Pod[] | null;
}

const contextNamespaceProbe: Probe<string> = {
  name: 'kubeNamespace',
  commands: ["exec kubectl config view --minify -o 'jsonpath={..namespace}' 2>/dev/null"],
  parse: ({ output }) => output.trim() || 'default',
};

/** An account that may not list every namespace gets the one of its kubectl context. */
export async function readCluster({ runner }: ProbeContext): Promise<Cluster> {
  let forbiddenError = new ToolError('clusterForbidden');
  const listIfAllowed = <Item>(probe: Probe<Item[]>) =>
    runner.runProbe(probe).catch((error: ToolError) => {
      if (getErrorCode(error) !== 'clusterForbidden') throw error;
      forbiddenError = error;
      return null;
    });

  const nodes = await listIfAllowed(createNodesProbe());
  const allPods = await listIfAllowed(createPodsProbe(null));
  const namespace = allPods ? null : await runner.runProbe(contextNamespaceProbe);
  const pods = allPods ?? (await listIfAllowed(createPodsProbe(namespace)));
  const deployments = await listIfAllowed(createDeploymentsProbe(namespace));
  if (!nodes && !pods && !deployments) throw forbiddenError;
  return { nodes, deployments, pods };
}

export function isPodHealthy({ status, readyCount, containerCount }: Pod): boolean {
  return status === 'Completed' || (status === 'Running' && readyCount === containerCount);
}

export function listNamespaces({ pods, deployments }: Cluster): string[] {
  const resources = [...(pods ?? []), ...(deployments ?? [])];
  return [...new Set(resources.map(({ namespace }) => namespace))].sort();
}
